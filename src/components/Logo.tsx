import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColourName, colours, spacing } from '../theme';
import { logoMark } from './logoMark';
import { Text } from './Text';

export function Logo({ colour = 'accent' }: { colour?: ColourName }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <Svg aria-hidden width={logoMark.width} height={logoMark.height}>
        <Path
          d={logoMark.path}
          fill="none"
          stroke={colours[colour]}
          strokeWidth={logoMark.strokeWidth}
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
