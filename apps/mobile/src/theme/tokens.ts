import type { TextStyle, ViewStyle } from 'react-native';

export type Scheme = 'light' | 'dark';

const light = {
  paper: '#F7F3EA',
  sheet: '#FFFDF8',
  wash: '#ECE6D8',
  rule: '#D9D1BF',
  outline: '#8A8272',
  ink: '#22252A',
  inkSoft: '#5C5B55',
  accent: '#B8232F',
  onAccent: '#FFFFFF',
  scenic: '#2F6B45',
  caution: '#855400',
  water: '#2B5F83',
  scrim: '#22252A73',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  paper: '#16181A',
  sheet: '#202326',
  wash: '#2C3034',
  rule: '#3A3F44',
  outline: '#7D848B',
  ink: '#F0EBE0',
  inkSoft: '#B0ADA4',
  accent: '#FF7A70',
  onAccent: '#2A0A08',
  scenic: '#8CC79C',
  caution: '#F0BE62',
  water: '#8DBBDD',
  scrim: '#000000A6',
};

export const PALETTES: Record<Scheme, Colors> = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { plate: 4, sheet: 14 } as const;
export const size = { target: 44, driveTarget: 56, column: 420, page: 640, wideFrom: 900 } as const;

/** Only for what floats over the map. */
export const floatingShadow = { boxShadow: '0 1px 8px rgba(20, 18, 12, 0.22)' } as const;

/** A control over the map. At night a shadow cannot be seen, so it also has a hairline. */
export const floatingPlate = (colors: Colors): ViewStyle => ({
  borderWidth: 1,
  borderColor: colors.rule,
  borderRadius: radius.plate,
  backgroundColor: colors.sheet,
  ...floatingShadow,
});

/** Each weight is a family of its own, since Android cannot pick a weight from fonts loaded at run time. */
export const font = {
  regular: 'SourceSerif4_400Regular',
  italic: 'SourceSerif4_400Regular_Italic',
  semibold: 'SourceSerif4_600SemiBold',
  bold: 'SourceSerif4_700Bold',
} as const;

export const typeScale = {
  drive: { fontFamily: font.bold, fontSize: 44, lineHeight: 48, letterSpacing: -0.5 },
  display: { fontFamily: font.bold, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: font.semibold, fontSize: 19, lineHeight: 24, letterSpacing: -0.1 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  legend: { fontFamily: font.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
