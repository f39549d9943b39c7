import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import type { FrameVariant } from '../../../api/types';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import type { FrameSelection } from '../../../navigation/routes';
import { colours, maxWidths, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import type { CatalogFrame } from '../../catalog/catalogFrame';
import { ColourPicker } from '../../catalog/ColourPicker';
import type { ClientRecord } from '../../clients/client';
import { useSaveSnapshot } from '../useSaveSnapshot';
import { useTryOn } from '../useTryOn';
import { FrameSummary } from './FrameSummary';
import { NextFrameList } from './NextFrameList';
import { PlacementControls } from './PlacementControls';
import { TryOnStage } from './TryOnStage';
import { usePaneLayout } from './usePaneLayout';

interface TryOnPanesProps {
  client: ClientRecord;
  frame: CatalogFrame;
  variant: FrameVariant;
  openedFrameId: string;
  onSelect(selection: FrameSelection): void;
  onClose(): void;
  onRetry(): void;
}

/** A cached frame loads within this time, and an indicator that brief would only flicker. */
const SLOW_LOAD_MS = 250;

export function TryOnPanes({
  client,
  frame,
  variant,
  openedFrameId,
  onSelect,
  onClose,
  onRetry,
}: TryOnPanesProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes, isCompact } = useWindowLayout();
  const { rootStyle, stageStyle, panelStyle, gutter } = usePaneLayout();
  const tryOn = useTryOn(client, frame, variant);
  const { isSaving, saveSnapshot } = useSaveSnapshot(tryOn);
  const [wasLoading] = useDebounce(tryOn.isLoading, SLOW_LOAD_MS);
  const isLoadSlow = tryOn.isLoading && wasLoading;
  const hasColumns = !hasTwoPanes && !isCompact;
  const summary = <FrameSummary frame={frame} variant={variant} pdMm={client.pdMm} />;

  return (
    <View style={rootStyle}>
      <TryOnStage
        tryOn={tryOn}
        isLoadSlow={isLoadSlow}
        onClose={onClose}
        onRetry={onRetry}
        style={stageStyle}
      />
      <View style={panelStyle}>
        {/* The side panel has room to keep the name and price in view while the list scrolls. */}
        {hasTwoPanes && (
          <View style={[styles.pinned, { paddingHorizontal: gutter }]}>{summary}</View>
        )}
        <NextFrameList
          clientId={client.id}
          openedFrameId={openedFrameId}
          currentFrameId={frame.id}
          gutter={gutter}
          onSelect={onSelect}
        >
          <View
            style={[
              hasColumns && styles.columns,
              { paddingTop: hasColumns ? spacing.xl : spacing.lg },
            ]}
          >
            <View style={[styles.details, hasColumns && styles.column]}>
              {!hasTwoPanes && summary}
              <ColourPicker
                variants={frame.variants}
                selectedVariant={variant}
                onSelect={({ id }) => onSelect({ frameId: frame.id, variantId: id })}
              />
            </View>
            {!tryOn.problem && (
              <View style={hasColumns ? styles.column : styles.placement}>
                <PlacementControls tryOn={tryOn} />
              </View>
            )}
          </View>
        </NextFrameList>
        <ActionBar>
          <Button
            label={t('tryOn.snapshot.save')}
            icon="camera-outline"
            size="large"
            isDisabled={!tryOn.picture?.frame || isLoadSlow}
            isBusy={isSaving}
            isDoubleTapIgnored
            onPress={() => void saveSnapshot()}
            style={styles.save}
          />
        </ActionBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: {
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  columns: { flexDirection: 'row', gap: spacing.xxl },
  column: { flex: 1 },
  details: { gap: spacing.lg },
  placement: { marginTop: spacing.sm },
  save: { flex: 1, maxWidth: maxWidths.dialog },
});
