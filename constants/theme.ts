import type { TextStyle } from 'react-native';

export const colors = {
  screenBackground: '#0F131C',
  screenBackgroundClear: 'rgba(15, 19, 28, 0)',
  overlayBackground: '#181B25',
  cardBackground: 'rgba(255, 255, 255, 0.04)',
  cardBorder: 'rgba(255, 255, 255, 0.08)',
  raisedBackground: 'rgba(255, 255, 255, 0.08)',
  raisedBorder: 'rgba(255, 255, 255, 0.12)',
  insetBackground: 'rgba(10, 13, 20, 0.6)',
  backdrop: 'rgba(0, 0, 0, 0.64)',

  textHeading: '#F8F7FF',
  textBody: '#DFE2EF',
  textSecondary: '#C2C6D8',
  textMuted: '#9DA2B4',
  textLink: '#B3C5FF',
  textOnAction: '#FFFFFF',
  textOnBright: '#0F131C',

  /** A fill only: its contrast is too low for text. */
  action: '#0066FF',
  actionHalo: 'rgba(0, 102, 255, 0.24)',
  focusBorder: '#4D8DFF',
  money: '#FFE399',
  activeTab: '#FFE399',
  borderLocation: '#F4C300',
  brandGold: '#F4C300',
  success: '#00E297',
  successBorder: 'rgba(0, 226, 151, 0.4)',
  warning: '#FFE399',
  danger: '#FFB4AB',
} as const;

export type ColorName = keyof typeof colors;

/** A foreground with its tinted background, for badges, icon tiles and notices. */
export const tones = {
  info: { foreground: 'textLink', background: 'rgba(0, 102, 255, 0.2)' },
  success: { foreground: 'success', background: 'rgba(0, 226, 151, 0.14)' },
  warning: { foreground: 'warning', background: 'rgba(244, 195, 0, 0.15)' },
  danger: { foreground: 'danger', background: 'rgba(255, 180, 171, 0.14)' },
  neutral: { foreground: 'textSecondary', background: colors.raisedBackground },
} as const satisfies Record<string, { foreground: ColorName; background: string }>;

export type Tone = keyof typeof tones;

export const gradients = {
  headerGlow: ['rgba(0, 102, 255, 0.38)', 'rgba(0, 76, 200, 0.12)', 'rgba(0, 76, 200, 0)'],
  readyCard: ['rgba(0, 226, 151, 0.17)', 'rgba(0, 226, 151, 0.04)'],
} as const;

export const shadows = {
  action: '0 4px 18px rgba(0, 102, 255, 0.35)',
  overlay: '0 8px 24px rgba(0, 0, 0, 0.4)',
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, tile: 13, notice: 16, card: 24, pill: 999 } as const;

export const sizes = { control: 52, touchTarget: 44, tile: 42 } as const;

export const motion = {
  pressScale: 0.98,
  spring: { damping: 26, stiffness: 280, mass: 1 },
  toastDurationMs: 2500,
} as const;

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  code: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
