import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColourName, colours, spacing } from '../theme';
import { logoMark } from './logoMark';
import { Text } from './Text';

interface LogoSymbolProps {
  width: number;
  colour: ColourName;
}

export function LogoSymbol({ width, colour }: LogoSymbolProps): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * logoMark.height) / logoMark.width}
      viewBox={`0 0 ${logoMark.width} ${logoMark.height}`}
    >
      <Path
        d={logoMark.path}
        fill="none"
        stroke={colours[colour]}
        strokeWidth={logoMark.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Logo({ colour }: { colour: ColourName }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.logo}>
      <LogoSymbol width={logoMark.width} colour={colour} />
      <Text variant="title" colour={colour}>
        {t('common.appName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
