export const MAP_COLORS = {
  light: {
    sea: '#D3E2F2',
    land: '#F6F7F4',
    outline: '#B9C6D6',
    town: '#F1EEE3',
    graticule: 'rgba(18, 82, 208, 0.07)',
    apron: '#DFE4EC',
    runway: '#7E899C',
    townName: '#788295',
    airportName: '#3563B0',
  },
  dark: {
    sea: '#070D1A',
    land: '#1A2130',
    outline: '#354158',
    town: '#232B3C',
    graticule: 'rgba(116, 171, 255, 0.07)',
    apron: '#2B3549',
    runway: '#8692A9',
    townName: '#78849B',
    airportName: '#7FA3DB',
  },
};
export type MapColors = typeof MAP_COLORS.light;
