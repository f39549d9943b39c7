import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { colours, radii } from '../../theme';
import { FacePicture } from '../photos/FacePicture';
import type { FacePhoto } from '../photos/faceRegion';
import type { ClientName } from './client';

const AVATAR_CROP = { aspectRatio: 1, widthInEyeDistances: 3.6 };

interface ClientAvatarProps {
  client: ClientName;
  photo: FacePhoto | null;
  size: number;
}

export function ClientAvatar({ client, photo, size }: ClientAvatarProps): ReactElement {
  const style = [styles.circle, { width: size, height: size }];
  if (photo) {
    return <FacePicture photo={photo} crop={AVATAR_CROP} style={style} />;
  }
  const [firstInitial] = client.firstName;
  const [lastInitial] = client.lastName;
  return (
    <View aria-hidden style={style}>
      <Text variant="bodyBold" colour="accent" maxFontSizeMultiplier={1}>
        {(firstInitial + lastInitial).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.accentTint,
  },
});
