import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { INITIAL_PLACEMENT, isAdjusted } from '../placement';
import type { TryOnState } from '../useTryOn';
import { TiltSlider } from './TiltSlider';

/** The alternatives to dragging and pinching, in millimetres and in scale. */
const STEPS = [
  { name: 'left', icon: 'arrow-back', field: 'offsetX', change: -1 },
  { name: 'right', icon: 'arrow-forward', field: 'offsetX', change: 1 },
  { name: 'up', icon: 'arrow-up', field: 'offsetY', change: 1 },
  { name: 'down', icon: 'arrow-down', field: 'offsetY', change: -1 },
  { name: 'smaller', icon: 'remove', field: 'scale', change: -0.02 },
  { name: 'larger', icon: 'add', field: 'scale', change: 0.02 },
] as const;

export function PlacementControls({ tryOn }: { tryOn: TryOnState }): ReactElement {
  const { t } = useTranslation();
  const { placement, commitPlacement, sceneRef } = tryOn;
  return (
    <View>
      <TiltSlider
        tiltDeg={placement.tiltDeg}
        onPreview={tiltDeg => sceneRef.current?.previewPlacement({ ...placement, tiltDeg })}
        onCommit={tiltDeg => commitPlacement({ ...placement, tiltDeg })}
      >
        <Button
          label={t('tryOn.reset')}
          variant="plain"
          size="small"
          isDisabled={!isAdjusted(placement)}
          onPress={() => commitPlacement(INITIAL_PLACEMENT)}
          style={styles.reset}
        />
      </TiltSlider>
      <View style={styles.steps}>
        {STEPS.map(({ name, icon, field, change }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`tryOn.steps.${name}`)}
            colour="label"
            onPress={() => commitPlacement({ ...placement, [field]: placement[field] + change })}
          />
        ))}
      </View>
      <Text variant="caption" colour="secondaryText">
        {t('tryOn.gestureHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  reset: { marginRight: -spacing.sm },
  steps: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: spacing.sm },
});
