const light = {
  page: '#E6F2FC',
  surface: '#FFFFFF',
  band: '#C8DFF0',
  divider: '#EEF6FB',
  border: '#6B8AA1',
  text: '#003366',
  secondary: '#006699',
  muted: '#4B6477',
  accent: '#046790',
  accentTint: '#E6F4FB',
  onAccent: '#FFFFFF',
  hero: '#5BBFDD',
  onHero: '#003366',
  plastic: '#003366',
  onPlastic: '#FFFFFF',
  gold: '#FFBB00',
  onGold: '#0C2B52',
  warning: '#916500',
  warningTint: '#FFF9EB',
  amber: '#BC8300',
  income: '#147946',
  incomeTint: '#D4F0E0',
  expense: '#C0392B',
  expenseTint: '#FCE8E6',
  scrim: 'rgba(10, 25, 41, 0.55)',
  shadow: 'rgba(58, 159, 192, 0.35)',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

/** The colours that have a tint to stand on. */
export type Tone = 'accent' | 'income' | 'expense' | 'warning';

const dark: Palette = {
  page: '#0A1929',
  surface: '#12283F',
  band: '#16334F',
  divider: '#1E3A56',
  border: '#6585A0',
  text: '#E6F2FC',
  secondary: '#9CCBEA',
  muted: '#94AFC4',
  accent: '#4FC3F7',
  accentTint: '#143A55',
  onAccent: '#0A1929',
  hero: '#145A78',
  onHero: '#FFFFFF',
  plastic: '#1C4674',
  onPlastic: '#FFFFFF',
  gold: '#FFBB00',
  onGold: '#0C2B52',
  warning: '#FFCB47',
  warningTint: '#33301F',
  amber: '#FFBB00',
  income: '#4CD08D',
  incomeTint: '#143D38',
  expense: '#FF8F84',
  expenseTint: '#40262F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

export const palettes = { light, dark };

/** For the slices of a chart, largest first. */
export const sliceColours = {
  light: ['#046790', '#E0A100', '#3AA6C9', '#147946', '#C0392B', '#7B5EA7', '#D9742B'],
  dark: ['#4FC3F7', '#FFBB00', '#2A8FB3', '#4CD08D', '#FF8F84', '#B79CE4', '#F5A15F'],
};
