import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccountSelector } from '../../../store/hooks';
import { colours, radii, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { selectMode } from '../../client-mode/modeSlice';
import { CatalogPicture } from '../../sync/CatalogPicture';
import type { NextFrame } from '../nextFrames';
import { useNextFrames } from '../useNextFrames';

interface NextFrameListProps {
  clientId: string;
  openedFrameId: string;
  currentFrameId: string;
  /** The horizontal padding. */
  gutter: number;
  onSelect(frame: NextFrame): void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

const TILE_MARGIN = spacing.xs;

export function NextFrameList({
  clientId,
  openedFrameId,
  currentFrameId,
  gutter,
  onSelect,
  children,
}: NextFrameListProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes, isCompact } = useWindowLayout();
  const mode = useAccountSelector(selectMode);
  const frames = useNextFrames(clientId, openedFrameId, mode);
  const stackedColumnCount = isCompact ? 3 : 5;

  function renderTile({ item }: { item: NextFrame }): ReactElement {
    const { modelName, isShortlisted } = item;
    const isCurrent = item.frameId === currentFrameId;
    return (
      <Touchable
        role="radio"
        aria-checked={isCurrent}
        aria-label={isShortlisted ? t(`tryOn.next.shortlisted.${mode}`, { modelName }) : modelName}
        isDoubleTapIgnored
        onPress={() => onSelect(item)}
        style={[styles.tile, isCurrent && styles.currentTile]}
      >
        <CatalogPicture
          url={item.thumbnailUrl}
          placeholderIcon="glasses-outline"
          style={styles.picture}
        />
        <Text variant="badge" colour="label" isCentred numberOfLines={1} style={styles.name}>
          {modelName}
        </Text>
        {isShortlisted && (
          <View style={styles.mark}>
            <Icon name={mode === 'client' ? 'heart' : 'bookmark'} size={14} colour="accent" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <FlashList
      data={frames}
      numColumns={hasTwoPanes ? 2 : stackedColumnCount}
      keyExtractor={item => item.frameId}
      renderItem={renderTile}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter - TILE_MARGIN, paddingBottom: spacing.sm }}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {frames.length > 0 && (
            <Text role="heading" variant="overline" colour="secondaryText" style={styles.title}>
              {t('tryOn.next.title')}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: TILE_MARGIN },
  title: { marginTop: spacing.xl, marginBottom: spacing.xs },
  tile: {
    margin: TILE_MARGIN,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colours.productBackground,
    backgroundColor: colours.productBackground,
  },
  currentTile: { borderColor: colours.accent },
  picture: { aspectRatio: 2 },
  name: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs + 2 },
});
