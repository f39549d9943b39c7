import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColourName, colours, spacing } from '../theme';
import { Text } from './Text';

/** A panto frame in a 64 × 28 box. */
const MARK_PATH =
  'M5 8C5 4 10 3 16 3S28 4.5 28 10C28 18 24 25 16.5 25S5 18 5 8ZM59 8C59 4 54 3 48 3S36 4.5 36 10C36 18 40 25 47.5 25S59 18 59 8ZM28 9.5Q32 6 36 9.5M1.5 8H5M59 8H62.5';

export function Logo({ colour = 'accent' }: { colour?: ColourName }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={62} height={27} viewBox="0 0 64 28">
        <Path
          d={MARK_PATH}
          fill="none"
          stroke={colours[colour]}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="title" colour={colour}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
