import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FrameVariant } from '../../api/types';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import type { CatalogFrame } from '../catalog/catalogFrame';
import { useShortlistToggle } from './useShortlistToggle';

const APPEARANCES = {
  retailer: { icon: 'bookmark-outline', selectedIcon: 'bookmark', selectedColour: 'accent' },
  client: { icon: 'heart-outline', selectedIcon: 'heart', selectedColour: 'favourite' },
} as const;

interface ShortlistButtonProps {
  frame: CatalogFrame;
  variant: FrameVariant;
  style?: StyleProp<ViewStyle>;
}

/** A bookmark for staff and a heart for clients. Renders nothing without an active client. */
export function ShortlistIconButton({
  frame,
  variant,
  style,
}: ShortlistButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const toggle = useShortlistToggle(frame, variant);
  if (!toggle) {
    return null;
  }
  const { mode, isSelected } = toggle;
  const { icon, selectedIcon, selectedColour } = APPEARANCES[mode];
  return (
    <>
      <IconButton
        icon={isSelected ? selectedIcon : icon}
        colour={isSelected ? selectedColour : 'secondaryText'}
        label={t(`shortlist.${mode}.${isSelected ? 'removeFrame' : 'addFrame'}`, {
          name: frame.modelName,
        })}
        variant="plain"
        onPress={toggle.toggleSelection}
        style={style}
      />
      {toggle.confirmationDialog}
    </>
  );
}

/** The labelled form of `ShortlistIconButton`. */
export function ShortlistButton({
  frame,
  variant,
  style,
}: ShortlistButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const toggle = useShortlistToggle(frame, variant);
  if (!toggle) {
    return null;
  }
  const { mode, isSelected } = toggle;
  const { icon, selectedIcon } = APPEARANCES[mode];
  return (
    <>
      <Button
        icon={isSelected ? selectedIcon : icon}
        label={t(`shortlist.${mode}.${isSelected ? 'selected' : 'add'}`)}
        variant={isSelected ? 'tinted' : 'outlined'}
        size="large"
        onPress={toggle.toggleSelection}
        style={style}
      />
      {toggle.confirmationDialog}
    </>
  );
}
