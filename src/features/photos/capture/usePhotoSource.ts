import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/Toast';
import { isStorageFullError } from '../../../platform/files';

interface PhotoSource {
  isBusy: boolean;
  /** `getOriginalUri` gives null when the user cancels. A failure shows `failureMessage`. */
  acquirePhoto(getOriginalUri: () => Promise<string | null>, failureMessage: string): Promise<void>;
}

/** Passes one photo at a time from the camera or the library to `onPhoto`. */
export function usePhotoSource(onPhoto: (originalUri: string) => Promise<void>): PhotoSource {
  const { t } = useTranslation();
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  /** A second tap can arrive before `isBusy` has disabled the buttons. */
  const isRunning = useRef(false);

  return {
    isBusy,
    async acquirePhoto(getOriginalUri, failureMessage) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      setIsBusy(true);
      showToast(null);
      try {
        const originalUri = await getOriginalUri();
        if (originalUri) {
          await onPhoto(originalUri);
        }
      } catch (error) {
        const message = isStorageFullError(error) ? t('common.storageFull') : failureMessage;
        showToast({ message, isError: true });
      } finally {
        isRunning.current = false;
        setIsBusy(false);
      }
    },
  };
}
