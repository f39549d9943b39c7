import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { colours, sizes, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';

export interface PhotoScreenHeader {
  title: string;
  subtitle: string;
  onClose(): void;
  /** A control at the trailing edge, the size of a touch target. */
  action?: ReactNode;
}

interface PhotoScreenLayoutProps {
  header: PhotoScreenHeader;
  /** Fills the whole window, under the system bars too. */
  backdrop?: ReactNode;
  children?: ReactNode;
}

/** The dark, full-bleed root of the capture and marker screens. */
export function PhotoScreenLayout({
  header,
  backdrop,
  children,
}: PhotoScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const margin = useWindowLayout().isCompact ? spacing.md : spacing.xl;
  const marginStyle = {
    marginTop: insets.top + margin,
    marginBottom: insets.bottom + margin,
    marginLeft: insets.left + margin,
    marginRight: insets.right + margin,
  };
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {backdrop}
      <View style={[styles.content, marginStyle]}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="onDark"
            onPress={header.onClose}
          />
          <View style={styles.titles}>
            <Text role="heading" variant="subheading" colour="inverseText" isCentred>
              {header.title}
            </Text>
            <Text variant="caption" colour="inverseText" isCentred>
              {header.subtitle}
            </Text>
          </View>
          <View style={styles.action}>{header.action}</View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colours.darkScreen },
  content: { flex: 1, gap: spacing.md, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  action: { width: sizes.touchTarget },
});
