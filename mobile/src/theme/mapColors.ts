import { DARK_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_MAP_COLORS = {
  ground: '#EFF1EA',
  vegetation: '#DCE8D5',
  water: '#C1DAEE',
  building: '#E0E1DB',
  boundary: '#A9B3BD',
  minorRoad: '#FFFFFF',
  majorRoad: '#FFFFFF',
  highway: '#FCE7B5',
  roadCasing: '#A9B4AD',
  track: '#A8A08C',
  label: LIGHT_COLORS.text,
  subtleLabel: LIGHT_COLORS.textSubtle,
  fuel: '#8A5A00',
  hospital: '#A8504A',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

/** The offline base map's colours, which stay quiet so that a route stands out. */
export const MAP_COLORS: Record<'light' | 'dark', MapColors> = {
  light: LIGHT_MAP_COLORS,
  dark: {
    ground: '#17222C',
    vegetation: '#162A2A',
    water: '#0A1524',
    building: '#202D39',
    boundary: '#4A5B6D',
    minorRoad: '#2E3D4C',
    majorRoad: '#4A5C6F',
    highway: '#75663F',
    roadCasing: '#101922',
    track: '#66695F',
    label: DARK_COLORS.text,
    subtleLabel: DARK_COLORS.textSubtle,
    fuel: '#CDB077',
    hospital: '#D99A94',
  },
};
