import { mixColors } from './svg';

export const INK = '#101B28';
export const GRAPHITE = '#273443';
export const SLATE = '#4A5868';
export const STEEL = '#93A1AF';
export const CHROME = '#DCE3E9';
export const CREAM = '#FFF6E3';
export const AMBER = '#FFB627';
export const ORANGE = '#F26B21';
export const RED = '#DC3A2C';
export const BLUE = '#2367D1';
export const TEAL = '#1E9A94';
export const GREEN = '#2C6B4F';
export const LEATHER = '#8F5230';

export function darkenColor(color: string, ratio = 0.25): string {
  return mixColors(color, INK, ratio);
}

export function lightenColor(color: string, ratio = 0.3): string {
  return mixColors(color, '#FFFFFF', ratio);
}

/** The light of a scene. Land fades from `near` through `land` to `far`. */
export interface Palette {
  sky: readonly [top: string, middle: string, horizon: string];
  sun: string;
  far: string;
  land: string;
  near: string;
  water: string;
}

export const DAY: Palette = {
  sky: ['#5FB0DA', '#B4E0E6', '#FDF3D3'],
  sun: '#FFFBEA',
  far: '#A5CFCB',
  land: '#4F9A6B',
  near: '#123F3A',
  water: '#2A9BB8',
};
export const DAWN: Palette = {
  sky: ['#8DBFC9', '#F8DDB2', '#FFC27D'],
  sun: '#FFF8E0',
  far: '#D9BE9C',
  land: '#56897A',
  near: '#14343C',
  water: '#5FA3A8',
};
export const SUNSET: Palette = {
  sky: ['#6B4585', '#F0705A', '#FFC857'],
  sun: '#FFF1C2',
  far: '#E08769',
  land: '#7C3F63',
  near: '#231A3A',
  water: '#8A4673',
};
export const DUSK: Palette = {
  sky: ['#1B2A5C', '#6A5596', '#F7A072'],
  sun: '#FFE2B0',
  far: '#A8779A',
  land: '#434577',
  near: '#121833',
  water: '#35407A',
};
export const MIST: Palette = {
  sky: ['#B3D2CE', '#E4EEE2', '#FBF7E6'],
  sun: '#FFFFFF',
  far: '#C4DAD0',
  land: '#5F9686',
  near: '#173C3D',
  water: '#6DB5AE',
};
export const OVERCAST: Palette = {
  sky: ['#6F9FD0', '#BCD5E8', '#F3E9DA'],
  sun: '#FFFBEA',
  far: '#A9BFD8',
  land: '#4C6A94',
  near: '#17263F',
  water: '#4C86B0',
};
export const GOLDEN: Palette = {
  sky: ['#F29E4C', '#FBCB6E', '#FFEDB8'],
  sun: '#FFFBE8',
  far: '#EDBE7C',
  land: '#B5703F',
  near: '#3D2629',
  water: '#4E9A9A',
};

/** `depth` runs from 0 at the horizon to 1 in the foreground. */
export function getLandColor({ far, land, near }: Palette, depth: number): string {
  return depth < 0.5 ? mixColors(far, land, depth * 2) : mixColors(land, near, depth * 2 - 1);
}
