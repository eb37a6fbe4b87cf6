// Design tokens. Every colour, type style, spacing, radius and spring in the app comes from here.
import type { TextStyle } from 'react-native';

export const spacing = {
  none: 0,
  xxs: 4,
  xs: 8,
  sm: 10,
  md: 14,
  lg: 18,
  xl: 22,
  xxl: 30,
  xxxl: 40,
};
export const radii = { field: 14, button: 16, tile: 20, card: 24, lead: 26, sheet: 30, pill: 999 };
export const borderWidths = { thin: 1, strong: 2 };
export const layout = {
  gutter: spacing.xl,
  wideBreakpoint: 900,
  contentMaxWidth: 760,
  dialogMaxWidth: 600,
  confirmMaxWidth: 400,
  railWidth: 210,
  asideWidth: 370,
  /** FlashList's default on phones. Its web default mounts twice as many off-screen rows. */
  listDrawDistance: 250,
};
export const opacities = { pressed: 0.7, disabled: 0.45 };
export const shadows = {
  control: { offset: 3, opacity: 1 },
  lead: { offset: 5, opacity: 1 },
  card: { offset: 4, opacity: 0.14 },
};
export const springs = {
  sheet: { mass: 1, stiffness: 600, damping: 46, overshootClamping: true },
  toast: { mass: 1, stiffness: 380, damping: 28 },
  toggle: { mass: 1, stiffness: 700, damping: 45 },
};
export const fonts = {
  title: 'BricolageGrotesque_700Bold',
  regular: 'NunitoSans_400Regular',
  bold: 'NunitoSans_700Bold',
  extraBold: 'NunitoSans_800ExtraBold',
  figure: 'SpaceGrotesk_700Bold',
};
/** Drawings use the same colours in both themes. */
export const drawingColors = {
  outline: '#241611',
  crust: '#D99A52',
  dough: '#EDBB7B',
  cream: '#FFF3DC',
  orange: '#F2603C',
  yellow: '#FFC24B',
  teal: '#56B8A9',
  filling: '#A9552F',
};

const lightColors = {
  page: '#F7EFE1',
  card: '#FFFDF8',
  well: '#EFE2CE',
  bar: '#241611',
  outline: '#241611',
  controlEdge: '#241611',
  fieldEdge: '#94806C',
  divider: '#EFE2CE',
  handle: '#CDB799',
  backdrop: 'rgba(36, 22, 17, 0.5)',
  text: '#241611',
  textSecondary: '#6B5344',
  textTertiary: '#756050',
  textOnBright: '#241611',
  textOnDeep: '#FFFDF8',
  textOnBar: '#FFFDF8',
  textOnBarSecondary: '#CDB799',
  orange: '#F2603C',
  orangeText: '#A93C1B',
  orangeTint: '#FFF3E8',
  yellow: '#FFC24B',
  yellowText: '#7A5410',
  yellowTint: '#FFF1D6',
  teal: '#56B8A9',
  tealText: '#236A61',
  tealTint: '#E3F1EE',
  plum: '#8E4B7A',
  plumTint: '#F6E8F2',
  red: '#B3202C',
  redTint: '#FBE9E7',
};

type Colors = typeof lightColors;

const darkColors: Colors = {
  page: '#17120F',
  card: '#211A16',
  well: '#1B1512',
  bar: '#2A2018',
  outline: '#342922',
  controlEdge: '#7D6A5C',
  fieldEdge: '#7D6A5C',
  divider: '#2A2018',
  handle: '#7D6A5C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#F7ECE2',
  textSecondary: '#C0AA9B',
  textTertiary: '#A38F80',
  textOnBright: '#2A1109',
  textOnDeep: '#2A1109',
  textOnBar: '#F7ECE2',
  textOnBarSecondary: '#C0AA9B',
  orange: '#FF7A52',
  orangeText: '#FF9C7B',
  orangeTint: '#3B231A',
  yellow: '#FFCD6B',
  yellowText: '#FFCD6B',
  yellowTint: '#3A2C10',
  teal: '#56B8A9',
  tealText: '#7ED3C5',
  tealTint: '#20302D',
  plum: '#C87BB0',
  plumTint: '#32202C',
  red: '#F16B6B',
  redTint: '#3A1F1E',
};

/** PDFs are always light. Lengths are in points. */
export const printTheme = {
  fontFamily: 'NotoSans',
  fontSizes: { title: 22, heading: 12, body: 9, footer: 8 },
  colors: {
    text: lightColors.text,
    textSecondary: lightColors.textSecondary,
    accent: lightColors.orangeText,
    fill: lightColors.page,
    line: lightColors.handle,
  },
  pageMargin: 44,
  blockGap: 14,
  cellPadding: { horizontal: 6, vertical: 4 },
  lineWidths: { thin: 0.5, strong: 1 },
};

export type SpacingName = keyof typeof spacing;
export type RadiusName = keyof typeof radii;
export type ShadowName = keyof typeof shadows;
export type AccentColor = 'orange' | 'yellow' | 'teal' | 'plum' | 'red';
export type TextColor = 'primary' | 'secondary' | 'tertiary' | AccentColor;
export type SurfaceName = 'page' | 'card' | 'well' | 'bar' | AccentColor | `${AccentColor}Tint`;
export type TextColors = Record<TextColor, string>;
export type TextVariant =
  | 'screenTitle'
  | 'sheetTitle'
  | 'cardTitle'
  | 'rowTitle'
  | 'bodyLarge'
  | 'body'
  | 'bodyBold'
  | 'caption'
  | 'captionBold'
  | 'button'
  | 'chip'
  | 'badge'
  | 'overline'
  | 'figureLead'
  | 'figureLarge'
  | 'figureMedium'
  | 'figureSmall';

export interface Theme {
  isDark: boolean;
  /** Multiplier for type and icons: 1, or 1.25 with large touch. */
  scale: number;
  colors: Colors;
  /** The text colours that are legible on each surface. */
  textColors: Record<SurfaceName, TextColors>;
  typography: Record<TextVariant, TextStyle>;
  sizes: { target: number; iconButton: number; field: number; row: number };
}

function createTextColors(primary: string, secondary = primary, accent = primary): TextColors {
  const accents = { orange: accent, yellow: accent, teal: accent, plum: accent, red: accent };
  return { primary, secondary, tertiary: secondary, ...accents };
}

function createSurfaceTextColors(colors: Colors): Theme['textColors'] {
  const neutral: TextColors = {
    primary: colors.text,
    secondary: colors.textSecondary,
    tertiary: colors.textTertiary,
    orange: colors.orangeText,
    yellow: colors.yellowText,
    teal: colors.tealText,
    plum: colors.plum,
    red: colors.red,
  };
  return {
    page: neutral,
    card: neutral,
    well: neutral,
    bar: createTextColors(colors.textOnBar, colors.textOnBarSecondary, colors.yellow),
    orange: createTextColors(colors.textOnBright),
    yellow: createTextColors(colors.textOnBright),
    teal: createTextColors(colors.textOnBright),
    plum: createTextColors(colors.textOnDeep),
    red: createTextColors(colors.textOnDeep),
    orangeTint: createTextColors(colors.text, colors.textSecondary, neutral.orange),
    yellowTint: createTextColors(colors.text, colors.textSecondary, neutral.yellow),
    tealTint: createTextColors(colors.text, colors.textSecondary, neutral.teal),
    plumTint: createTextColors(colors.text, colors.textSecondary, neutral.plum),
    redTint: createTextColors(colors.text, colors.textSecondary, neutral.red),
  };
}

function createTypography(scale: number): Theme['typography'] {
  const createStyle = (fontFamily: string, size: number, lineHeightRatio = 1.35): TextStyle => ({
    fontFamily,
    fontSize: Math.round(size * scale),
    lineHeight: Math.round(size * scale * lineHeightRatio),
  });
  return {
    screenTitle: { ...createStyle(fonts.title, 36, 1.2), letterSpacing: -0.7 },
    sheetTitle: { ...createStyle(fonts.title, 28, 1.2), letterSpacing: -0.5 },
    cardTitle: createStyle(fonts.title, 20, 1.2),
    rowTitle: createStyle(fonts.bold, 17),
    bodyLarge: createStyle(fonts.regular, 17),
    body: createStyle(fonts.regular, 15),
    bodyBold: createStyle(fonts.bold, 15),
    caption: createStyle(fonts.regular, 13),
    captionBold: createStyle(fonts.bold, 13),
    button: createStyle(fonts.extraBold, 17),
    chip: createStyle(fonts.extraBold, 14),
    badge: createStyle(fonts.extraBold, 12),
    overline: {
      ...createStyle(fonts.extraBold, 11),
      letterSpacing: 1.3,
      textTransform: 'uppercase',
    },
    figureLead: { ...createStyle(fonts.figure, 46, 1.15), letterSpacing: -1 },
    figureLarge: createStyle(fonts.figure, 30, 1.2),
    figureMedium: createStyle(fonts.figure, 22, 1.25),
    figureSmall: { ...createStyle(fonts.figure, 16), fontVariant: ['tabular-nums'] },
  };
}

export function createTheme(isDark: boolean, isLargeTouch: boolean): Theme {
  const colors = isDark ? darkColors : lightColors;
  const scale = isLargeTouch ? 1.25 : 1;
  return {
    isDark,
    scale,
    colors,
    textColors: createSurfaceTextColors(colors),
    typography: createTypography(scale),
    sizes: isLargeTouch
      ? { target: 56, iconButton: 56, field: 64, row: 70 }
      : { target: 44, iconButton: 46, field: 52, row: 56 },
  };
}
