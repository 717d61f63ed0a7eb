import type { ColorScheme } from './theme';

type MapFeature = 'land' | 'road' | 'park' | 'water' | 'areaFill';

export const MAP_COLORS: Record<ColorScheme, Record<MapFeature, string>> = {
  light: {
    land: '#EFE9DF',
    road: '#FFFDF9',
    park: '#D7EDDB',
    water: '#CFE3EC',
    areaFill: 'rgba(180, 69, 29, 0.05)',
  },
  dark: {
    land: '#1D1A17',
    road: '#34302B',
    park: '#1B2B20',
    water: '#16252D',
    areaFill: 'rgba(232, 138, 100, 0.06)',
  },
};

/** The blue that both platforms' maps use for the user's position. */
export const USER_POSITION_COLOR = '#2B8FD9';
