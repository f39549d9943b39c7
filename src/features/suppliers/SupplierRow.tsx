import { memo, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { i18n } from '../../locales/i18n';
import { radii, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { CatalogPicture } from '../sync/CatalogPicture';
import type { OfflineDownload } from '../sync/files/pinnedFrameRepository';
import { OfflineDownloadControl } from './OfflineDownloadControl';
import type { SupplierSummary } from './supplierRepository';
import { isInView } from './supplierViews';

export const THUMBNAIL_SIZE = { width: 92, height: 60 } as const;
const COMPACT_THUMBNAIL_SIZE = { width: 64, height: 48 } as const;

function describeSupplier(supplier: SupplierSummary): string {
  const { isActive, frameCount, tryOnFrameCount, shortlistItemCount } = supplier;
  const parts = isActive
    ? [
        i18n.t('suppliers.frameCount', { count: frameCount }),
        frameCount > 0 && i18n.t('suppliers.tryOnCount', { count: tryOnFrameCount }),
      ]
    : [i18n.t('suppliers.inactive')];
  const shortlistPart =
    shortlistItemCount > 0 && i18n.t('suppliers.shortlistCount', { count: shortlistItemCount });
  return [...parts, shortlistPart].filter(Boolean).join(' · ');
}

interface SupplierRowProps {
  supplier: SupplierSummary;
  download: OfflineDownload | undefined;
  onToggle(supplier: SupplierSummary, isEnabled: boolean): void;
  onEndDownloadRequest(supplier: SupplierSummary): void;
  onNewSupplierShown(supplierId: string): void;
}

export const SupplierRow = memo(function SupplierRowContent({
  supplier,
  download,
  onToggle,
  onEndDownloadRequest,
  onNewSupplierShown,
}: SupplierRowProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const { id, name, isNew } = supplier;
  const isVisible = isInView(supplier, 'enabled');

  useEffect(() => {
    if (isNew) {
      onNewSupplierShown(id);
    }
  }, [id, isNew, onNewSupplierShown]);

  const downloadControl = isVisible && supplier.frameCount > 0 && (
    <OfflineDownloadControl
      supplier={supplier}
      download={download}
      onEndRequest={onEndDownloadRequest}
    />
  );
  return (
    <View style={styles.row}>
      <View style={[styles.mainLine, isCompact && styles.compactMainLine]}>
        <CatalogPicture
          url={supplier.thumbnailUrl}
          isGreyed={!isVisible}
          placeholderIcon="glasses-outline"
          style={[styles.thumbnail, isCompact && styles.compactThumbnail]}
        />
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <Text
              variant={isCompact ? 'bodyBold' : 'subheading'}
              colour={isVisible ? 'text' : 'secondaryText'}
              style={styles.name}
            >
              {name}
            </Text>
            {isNew && <Tag label={t('suppliers.new')} tone="information" />}
          </View>
          <Text variant="caption" colour="secondaryText">
            {describeSupplier(supplier)}
          </Text>
        </View>
        {!isCompact && downloadControl && (
          <View style={styles.inlineDownload}>{downloadControl}</View>
        )}
        <Toggle
          // A recycled cell would otherwise animate from the previous supplier's state.
          key={id}
          label={name}
          isOn={isVisible}
          isDisabled={!supplier.isActive}
          onChange={isEnabled => onToggle(supplier, isEnabled)}
        />
      </View>
      {isCompact && downloadControl && (
        <View style={styles.stackedDownload}>{downloadControl}</View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  mainLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingRight: spacing.sm,
  },
  compactMainLine: { gap: spacing.md, paddingRight: 0 },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.sm },
  compactThumbnail: COMPACT_THUMBNAIL_SIZE,
  texts: { flex: 1, gap: 2 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  name: { flexShrink: 1 },
  inlineDownload: { marginRight: spacing.lg },
  stackedDownload: { flexDirection: 'row', marginLeft: COMPACT_THUMBNAIL_SIZE.width + spacing.md },
});
