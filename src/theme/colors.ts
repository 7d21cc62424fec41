export const lightColors = {
  background: '#FAF6F0',
  surface: '#FFFFFF',
  surfaceMuted: '#F3EDE4',
  border: '#E7DFD3',
  text: '#2B2622',
  textSecondary: '#6B625A',
  primary: '#BE3F35',
  onPrimary: '#FFFFFF',
  primarySoft: '#FCEBE6',
  chartBar: '#E5675A',
  secondary: '#2A7266',
  secondarySoft: '#E3F1EC',
  accent: '#83600F',
  accentSoft: '#FBF0D3',
  purple: '#6552B0',
  purpleSoft: '#EEEAFA',
  blue: '#2C6A96',
  blueSoft: '#E4F0F8',
  danger: '#B3261E',
  inverseSurface: '#2B2622',
  onInverseSurface: '#FAF6F0',
  gradientStart: '#C73E4C',
  gradientEnd: '#CA4D2E',
  onGradient: '#FFFFFF',
  onGradientMuted: 'rgba(255, 255, 255, 0.25)',
  scrim: 'rgba(23, 20, 18, 0.55)',
  shadow: 'rgba(84, 62, 38, 0.07)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#171412',
  surface: '#231F1C',
  surfaceMuted: '#2F2A26',
  border: '#3B3530',
  text: '#F5EFE7',
  textSecondary: '#B3A99E',
  primary: '#FF9183',
  onPrimary: '#2E0F0B',
  primarySoft: '#40241F',
  chartBar: '#F07F71',
  secondary: '#7CCBBB',
  secondarySoft: '#1C3530',
  accent: '#E9C56B',
  accentSoft: '#3A2F15',
  purple: '#BBADF5',
  purpleSoft: '#2E2845',
  blue: '#8CC3EA',
  blueSoft: '#1D3140',
  danger: '#FF8A80',
  inverseSurface: '#F5EFE7',
  onInverseSurface: '#2B2622',
  gradientStart: '#8F2B35',
  gradientEnd: '#AE4626',
  onGradient: '#FFFFFF',
  onGradientMuted: 'rgba(255, 255, 255, 0.25)',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.2)',
};

/** The colours of assets/logo.svg, which are the same in both themes. */
export const logoColors = { start: '#C73E4C', end: '#E8733F', stroke: '#FFFFFF', dot: '#FBE2A0' };

export const confettiColors = [darkColors.primary, darkColors.secondary, darkColors.accent];
