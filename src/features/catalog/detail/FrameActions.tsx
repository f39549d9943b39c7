import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FrameVariant } from '../../../api/types';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import type { RouteNavigation } from '../../../navigation/routes';
import { useAccountSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { selectIsClientMode } from '../../client-mode/modeSlice';
import { useActiveClient } from '../../clients/useActiveClient';
import { ShortlistButton } from '../../shortlist/ShortlistButton';
import type { CatalogFrame } from '../catalogFrame';

interface FrameActionsProps {
  frame: CatalogFrame;
  variant: FrameVariant;
  /** Called when staff press "Try on" without a client or without photos. */
  onMissingPrerequisite(): void;
}

/** "Try on" and the shortlist or favourite button. A guest in client mode gets neither. */
export function FrameActions({
  frame,
  variant,
  onMissingPrerequisite,
}: FrameActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const { hasTwoPanes, isCompact } = useWindowLayout();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const client = useActiveClient();
  const showToast = useToast();
  if (isClientMode && !client) {
    return null;
  }

  const hasModel = frame.modelUrl !== null;
  // Photos would not help a frame without a model. Try-On opens and says so.
  const canOpenTryOn = client !== null && (!hasModel || client.photos.front !== null);
  const needsStaff = isClientMode && !canOpenTryOn;

  function startTryOn(): void {
    if (canOpenTryOn) {
      navigation.navigate('TryOn', { frameId: frame.id, variantId: variant.id });
    } else if (hasModel) {
      onMissingPrerequisite();
    } else {
      showToast({ message: t('tryOn.problems.noModel.title'), isError: true });
    }
  }

  const buttonStyle = !hasTwoPanes && (isCompact ? styles.compactButton : styles.rowButton);
  const actions = (
    <View style={[styles.actions, !hasTwoPanes && styles.rowButton]}>
      {needsStaff && (
        <Text variant="caption" colour="secondaryText" isCentred>
          {t('catalog.detail.askForPhotos')}
        </Text>
      )}
      <View style={[styles.actions, !hasTwoPanes && styles.row]}>
        <Button
          label={t('catalog.detail.tryOn')}
          icon="scan-outline"
          size="large"
          isDisabled={needsStaff}
          onPress={startTryOn}
          style={buttonStyle}
        />
        <ShortlistButton frame={frame} variant={variant} style={buttonStyle} />
      </View>
    </View>
  );
  return hasTwoPanes ? actions : <ActionBar>{actions}</ActionBar>;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  rowButton: { flex: 1 },
  compactButton: { flexGrow: 1 },
});
