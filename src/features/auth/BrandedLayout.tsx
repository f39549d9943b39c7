import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import aviatorPicture from '../../assets/sign-in/aviator.jpg';
import catEyePicture from '../../assets/sign-in/cat-eye.jpg';
import geometricPicture from '../../assets/sign-in/geometric.jpg';
import roundPicture from '../../assets/sign-in/round.jpg';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ShortFormScrollView } from '../../components/ShortFormScrollView';
import { Text } from '../../components/Text';
import { colours, radii, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';

const PICTURE_ROWS = [
  [roundPicture, aviatorPicture],
  [catEyePicture, geometricPicture],
];

function BrandGradient(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="brand" x1="0" y1="0" x2="0.5" y2="1">
          <Stop offset="0" stopColor={colours.accentDark} />
          <Stop offset="0.55" stopColor={colours.accent} />
          <Stop offset="1" stopColor={colours.accentDecorative} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#brand)" />
    </Svg>
  );
}

function PictureRow({ sources }: { sources: number[] }): ReactElement {
  return (
    <View aria-hidden style={styles.pictureRow}>
      {sources.map((source, index) => (
        <View key={index} style={styles.pictureTile}>
          <Image source={source} style={styles.picture} />
        </View>
      ))}
    </View>
  );
}

function BrandPane(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.pane}>
      <BrandGradient />
      <View style={[styles.paneContent, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Logo colour="inverseText" />
        <View style={styles.pictures}>
          <PictureRow sources={PICTURE_ROWS[0]} />
          <PictureRow sources={PICTURE_ROWS[1]} />
        </View>
        <Text variant="display" colour="inverseText">
          {t('auth.tagline')}
        </Text>
      </View>
    </View>
  );
}

function BrandBanner(): ReactElement {
  const { isCompact } = useWindowLayout();
  return (
    <View style={styles.banner}>
      <BrandGradient />
      <View style={[styles.bannerContent, isCompact && styles.compactBannerContent]}>
        <Logo colour="inverseText" />
        <PictureRow sources={isCompact ? PICTURE_ROWS[0] : PICTURE_ROWS.flat()} />
      </View>
    </View>
  );
}

interface BrandedLayoutProps {
  /** Leaves the whole height to `children` when the logo area would be above them. */
  isBannerHidden?: boolean;
  children: ReactNode;
}

/** The layout of sign-in and setup: the logo area beside the form, or above it when narrow. */
export function BrandedLayout({
  isBannerHidden = false,
  children,
}: BrandedLayoutProps): ReactElement {
  const { hasTwoPanes, gutter } = useWindowLayout();
  return (
    <View style={styles.layout}>
      {hasTwoPanes && <BrandPane />}
      <Screen background="screen">
        <ShortFormScrollView contentContainerStyle={[styles.scrollContent, { padding: gutter }]}>
          {!hasTwoPanes && !isBannerHidden && <BrandBanner />}
          <View style={styles.form}>{children}</View>
        </ShortFormScrollView>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  pane: { width: '52%', backgroundColor: colours.accent },
  paneContent: { flex: 1, justifyContent: 'space-between', padding: 56 },
  banner: { overflow: 'hidden', borderRadius: radii.xl, backgroundColor: colours.accent },
  bannerContent: { gap: spacing.xxl, padding: spacing.xxl },
  compactBannerContent: { gap: spacing.lg, padding: spacing.lg },
  pictures: { gap: spacing.lg },
  pictureRow: { flexDirection: 'row', gap: spacing.lg },
  pictureTile: {
    flex: 1,
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colours.productBackground,
  },
  picture: { width: '100%', height: '100%' },
  scrollContent: { flexGrow: 1, gap: spacing.xl },
  form: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 400,
    gap: spacing.xl,
  },
});
