import type { TextStyle } from 'react-native';

export const colours = {
  accent: '#7A6360',
  accentDark: '#5E4A47',
  /** Too light for small text on it. */
  accentDecorative: '#9C8178',
  accentTint: '#F6EEEA',

  text: '#1A1208',
  label: '#4A3D38',
  secondaryText: '#6E6058',
  inverseText: '#FFFFFF',

  screen: '#FFFFFF',
  groupedScreen: '#FAF7F5',
  fill: '#F3EEE9',
  productBackground: '#F6F3F0',

  hairline: '#F0E7E3',
  border: '#E8DDD6',
  buttonBorder: '#D4C5BC',
  fieldBorder: '#8C7D76',

  error: '#B42318',
  errorTint: '#FDECEA',
  success: '#166B46',
  successTint: '#E1F5EB',
  warning: '#8A4B08',
  warningTint: '#FEF1DF',
  information: '#1D6087',
  informationTint: '#E4F2FA',
  favourite: '#C2303A',

  darkScreen: '#14100D',
  /** Behind dialogs and sheets. */
  backdrop: 'rgba(30, 18, 12, 0.52)',
  /** Behind white text that lies on a photo. */
  darkOverlay: 'rgba(26, 18, 8, 0.78)',
  /** Controls on the dark screen. */
  lightOverlay: 'rgba(255, 255, 255, 0.16)',
  transparent: 'transparent',
} as const;

export type ColourName = keyof typeof colours;

export const tones = {
  accent: { foreground: 'accent', background: 'accentTint' },
  neutral: { foreground: 'label', background: 'fill' },
  error: { foreground: 'error', background: 'errorTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  information: { foreground: 'information', background: 'informationTint' },
  light: { foreground: 'label', background: 'screen' },
  dark: { foreground: 'inverseText', background: 'darkOverlay' },
  toast: { foreground: 'inverseText', background: 'text' },
} as const satisfies Record<string, { foreground: ColourName; background: ColourName }>;

export type ToneName = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { sm: 10, md: 16, lg: 22, xl: 30, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 48, largeButton: 56, field: 52 } as const;

export const maxWidths = { dialog: 480, form: 560, reading: 720, sheet: 840 } as const;

export const breakpoints = { medium: 600, twoPanes: 900, wide: 1000 } as const;

export const shadows = {
  card: '0px 2px 8px rgba(122, 80, 64, 0.10)',
  raised: '0px 4px 12px rgba(122, 80, 64, 0.22)',
} as const;

export const motion = { pressedScale: 0.96, enterDurationMs: 220 } as const;

/** The PostScript names on iOS and the file names on Android. */
export const fontFamilies = { regular: 'DMSans-Regular', bold: 'DMSans-Bold' } as const;

const { regular, bold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 26, lineHeight: 33, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: bold, fontSize: 17, lineHeight: 23 },
  keypad: { fontFamily: regular, fontSize: 26, lineHeight: 33 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
