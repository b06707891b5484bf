const light = {
  ground: '#F7F9FC',
  card: '#FFFFFF',
  well: '#EBEFF5',
  /** The selected segment, which sits on a well. */
  raised: '#FFFFFF',
  border: '#DDE3EC',
  switchOff: '#8A94A6',
  text: '#0C1424',
  muted: '#556074',
  accent: '#1252D0',
  onAccent: '#FFFFFF',
  onBrand: '#FFFFFF',
  pro: '#A81570',
  live: '#0A6E3C',
  warning: '#8A4F00',
  /** A tint of the brown that warnings are written in would be mud. */
  warningWash: '#FFEFCC',
  danger: '#BA1A26',
  family: {
    emergency: '#BA1A26',
    plan_change: '#934B00',
    airport: '#006B75',
    unusual: '#6C35C9',
    military: '#50650F',
  },
  altitude: ['#D99A06', '#E2661F', '#C93560', '#94169A', '#5510A3', '#130B6E'],
};
export type Palette = typeof light;

const dark: Palette = {
  ground: '#080B12',
  card: '#121722',
  well: '#1C2331',
  raised: '#333E54',
  border: '#262F40',
  switchOff: '#5E6A80',
  text: '#F1F4FA',
  muted: '#9BA6BA',
  accent: '#74ABFF',
  onAccent: '#06132B',
  onBrand: '#FFFFFF',
  pro: '#FF86C8',
  live: '#4ADE8F',
  warning: '#FFC266',
  warningWash: '#33270F',
  danger: '#FF8585',
  family: {
    emergency: '#FF8585',
    plan_change: '#FFB454',
    airport: '#45D3DB',
    unusual: '#BE9FFF',
    military: '#B4CC62',
  },
  altitude: ['#F6EE5A', '#FDB63C', '#F98559', '#E0609A', '#A85FE0', '#5661F2'],
};

export const PALETTES = { light, dark };

export const BRAND_GRADIENT = ['#1450D2', '#0876A6'] as const;

export type Tone =
  'text' | 'muted' | 'accent' | 'onAccent' | 'onBrand' | 'pro' | 'live' | 'warning' | 'danger';

/** A wash of a colour, faint enough for text of that colour to sit on. */
export function tint(color: string): string {
  return `${color}1F`;
}

export function washOf(colors: Palette, tone: Tone): string {
  return tone === 'warning' ? colors.warningWash : tint(colors[tone]);
}
