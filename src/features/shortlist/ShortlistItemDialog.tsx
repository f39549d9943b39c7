import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import type { RouteNavigation } from '../../navigation/routes';
import { useAccountSelector } from '../../store/hooks';
import { radii, spacing } from '../../theme';
import { selectMode } from '../client-mode/modeSlice';
import { useActiveClient } from '../clients/useActiveClient';
import type { ShortlistItem } from './shortlistItem';
import { ShortlistPicture } from './ShortlistPicture';
import { useShortlistRemoval } from './useShortlistRemoval';

interface ShortlistItemDialogProps {
  item: ShortlistItem;
  onClose(): void;
}

function ItemPreview({ item, onClose }: ShortlistItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const { snapshot, unavailableReason } = item;
  return (
    <>
      <View>
        <ShortlistPicture item={item} aspectRatio={snapshot ? 1 : 4 / 3} style={styles.picture} />
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
        {snapshot && <Tag label={snapshot.scaleLabel} tone="dark" style={styles.scaleLabel} />}
      </View>
      <View style={styles.texts}>
        <Text variant="overline" colour="secondaryText">
          {item.supplierName}
        </Text>
        <Text role="heading" variant="title">
          {item.modelName}
        </Text>
        <Text colour="secondaryText">
          {item.code} · {item.colourName} · {item.sizeLabel}
        </Text>
        {unavailableReason && (
          <Tag label={t(`shortlist.unavailable.${unavailableReason}`)} tone="warning" />
        )}
      </View>
    </>
  );
}

/** One item, enlarged, with its actions. An unavailable item can only be removed. */
export function ShortlistItemDialog({ item, onClose }: ShortlistItemDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const mode = useAccountSelector(selectMode);
  const hasPhoto = Boolean(useActiveClient()?.photos.front);
  const removeByIds = useShortlistRemoval();
  const [isConfirming, setIsConfirming] = useState(false);
  const isAvailable = item.unavailableReason === null;

  function openFrame(routeName: 'FrameDetail' | 'TryOn'): void {
    onClose();
    navigation.navigate(routeName, { frameId: item.frameId, variantId: item.variantId });
  }

  function removeItem(): void {
    onClose();
    removeByIds([item.id]);
  }

  return (
    <Dialog label={item.modelName} onDismiss={onClose}>
      {isConfirming ? (
        <Confirmation
          icon="trash-outline"
          title={t('shortlist.removeTitle', { name: item.modelName })}
          message={t('shortlist.removeItemMessage')}
          confirmLabel={t('shortlist.remove')}
          isDestructive
          onConfirm={removeItem}
          onCancel={() => setIsConfirming(false)}
        />
      ) : (
        <>
          <ItemPreview item={item} onClose={onClose} />
          <View style={styles.actions}>
            <Button
              label={t('shortlist.remove')}
              variant="destructiveTinted"
              onPress={mode === 'client' ? removeItem : () => setIsConfirming(true)}
              style={styles.action}
            />
            {isAvailable && (
              <Button
                label={t('shortlist.viewFrame')}
                variant="outlined"
                onPress={() => openFrame('FrameDetail')}
                style={styles.action}
              />
            )}
            {isAvailable && hasPhoto && (
              <Button
                label={t('shortlist.tryOn')}
                onPress={() => openFrame('TryOn')}
                style={styles.action}
              />
            )}
          </View>
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.lg },
  close: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  scaleLabel: { position: 'absolute', bottom: spacing.md, left: spacing.md },
  texts: { alignItems: 'flex-start', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
