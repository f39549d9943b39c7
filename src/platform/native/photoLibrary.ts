import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoLibraryService } from '../media';
import { ANDROID_PICKER_FILE_PATTERN, removeTemporaryEntries } from './temporaryFiles';

export const photoLibraryService: PhotoLibraryService = {
  // The system picker runs outside the app and needs no permission on either platform.
  async pickPhoto() {
    const response = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
    if (response.didCancel) {
      return null;
    }
    const uri = response.assets?.[0]?.uri;
    if (!uri) {
      throw new Error(`The photo library returned no photo: errorCode ${response.errorCode}`);
    }
    // On Android the library copies the photo twice and returns only one of the copies.
    await removeTemporaryEntries(
      name => ANDROID_PICKER_FILE_PATTERN.test(name) && !uri.endsWith(name),
    );
    return uri;
  },
};
