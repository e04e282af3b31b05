export const LIGHT_COLORS = {
  background: '#F5F7F6',
  card: '#FFFFFF',
  fill: '#EDF1EF',
  selectedSegment: '#FFFFFF',
  divider: '#DFE5E2',
  inputOutline: '#808C86',
  foreground: '#101815',
  mutedForeground: '#55615B',
  primary: '#0B7A45',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1F3E9',
  error: '#B42318',
  onError: '#FFFFFF',
  errorContainer: '#FDE9E7',
  warning: '#8A4B00',
  warningContainer: '#FFF0D6',
  info: '#1C55C7',
  infoContainer: '#E5EDFD',
  inverse: '#101815',
  onInverse: '#F2F6F4',
  inversePrimary: '#43D58C',
  inverseError: '#FF8F85',
  summary: '#0A3D27',
  summaryFill: '#22503C',
  onSummary: '#FFFFFF',
  onSummaryMuted: '#BFE5D0',
  summaryAccent: '#43D58C',
  summaryError: '#FFB4AB',
  scrim: 'rgba(6, 12, 9, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0C100E',
  card: '#161C19',
  fill: '#202824',
  selectedSegment: '#3A4640',
  divider: '#2B3530',
  inputOutline: '#66736C',
  foreground: '#F2F6F4',
  mutedForeground: '#A3B0A9',
  primary: '#43D58C',
  onPrimary: '#05230F',
  primaryContainer: '#14301F',
  error: '#FF8F85',
  onError: '#3A0A06',
  errorContainer: '#3A1A17',
  warning: '#FFC266',
  warningContainer: '#37280E',
  info: '#8FB4FF',
  infoContainer: '#18253F',
  inverse: '#F2F6F4',
  onInverse: '#101815',
  inversePrimary: '#0B7A45',
  inverseError: '#B42318',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Tone = 'neutral' | 'primary' | 'info' | 'warning' | 'error';

/** The content colour and the container colour of each tone. */
export const TONE_COLORS: Record<
  Tone,
  { content: ColorName; container: ColorName }
> = {
  neutral: { content: 'mutedForeground', container: 'fill' },
  primary: { content: 'primary', container: 'primaryContainer' },
  info: { content: 'info', container: 'infoContainer' },
  warning: { content: 'warning', container: 'warningContainer' },
  error: { content: 'error', container: 'errorContainer' },
};
