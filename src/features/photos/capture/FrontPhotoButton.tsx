import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Picture } from '../../../components/Picture';
import { Touchable } from '../../../components/Touchable';
import { colours, radii, sizes } from '../../../theme';

interface FrontPhotoButtonProps {
  uri: string | null;
  isDisabled: boolean;
  onPress(): void;
}

/** The front photo's thumbnail, which leads from the second step back to the first. */
export function FrontPhotoButton({
  uri,
  isDisabled,
  onPress,
}: FrontPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('photos.reviewFront')} disabled={isDisabled} onPress={() => onPress()}>
      <Picture uri={uri} placeholderIcon="person-outline" style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderWidth: 2,
    borderColor: colours.inverseText,
    borderRadius: radii.sm,
  },
});
