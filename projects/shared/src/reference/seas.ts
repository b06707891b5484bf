import type { LatLon } from '../models/primitives';
import shoreRows from './data/shores.json';
import { cellsOf } from './packedRows';

type Box = [name: string, south: number, north: number, west: number, east: number];

/** The first box that holds a point names it. Boxes may spill over land, which is never looked up here. */
const WATERS: Box[] = [
  ['Sea of Azov', 45.2, 47.4, 34.7, 39.4],
  ['Black Sea', 40.9, 47, 27.3, 42],
  ['Caspian Sea', 36, 47.5, 46, 55],
  ['Aegean Sea', 35.3, 41, 23, 28],
  ['Adriatic Sea', 42, 46, 12.2, 20],
  ['Adriatic Sea', 40.6, 42, 15.5, 20],
  ['Ionian Sea', 36.5, 40.6, 16.1, 22],
  ['Tyrrhenian Sea', 38, 42.8, 9.4, 16.1],
  ['Ligurian Sea', 43, 44.5, 7.5, 10.5],
  ['Bay of Biscay', 43.2, 46, -7, -1],
  ['Bay of Biscay', 46, 47.9, -5.5, -1],
  ['Mediterranean', 30, 44, -5.5, 36.5],
  ['English Channel', 48.5, 50.3, -5.3, 2],
  ['English Channel', 50.3, 51.05, -4, 2],
  ['Irish Sea', 52, 55, -6.5, -2.8],
  ['Celtic Sea', 47.9, 52, -10.5, -3],
  ['Skagerrak', 57.1, 59.9, 7.5, 12],
  ['Kattegat', 55.9, 57.1, 10, 13],
  ['North Sea', 51.05, 58.7, -4, 9.2],
  ['North Sea', 58.7, 61.5, -2, 7.5],
  ['Gulf of Bothnia', 60.3, 66, 17, 26],
  ['Gulf of Finland', 59.2, 60.8, 23, 30.5],
  ['Baltic Sea', 53.5, 60.3, 9.2, 25],
  ['White Sea', 63.5, 67.3, 31, 45],
  ['Barents Sea', 66, 80, 20, 58],
  ['Kara Sea', 68, 80, 58, 100],
  ['Laptev Sea', 70, 79, 100, 140],
  ['East Siberian Sea', 68, 77, 140, 180],
  ['Chukchi Sea', 66, 73, -180, -156.5],
  ['Beaufort Sea', 68, 75, -156.5, -122],
  ['Norwegian Sea', 61.5, 73, -8, 20],
  ['Denmark Strait', 65, 69, -35, -22],
  ['Greenland Sea', 66, 80, -25, 20],
  ['Baffin Bay', 70, 78.5, -81, -50],
  ['Davis Strait', 60, 70, -68, -48],
  ['Labrador Sea', 53, 60, -65, -46],
  ['Hudson Bay', 51, 66, -95, -76],
  ['Hudson Strait', 58, 64.5, -76, -64.5],
  ['Arctic Ocean', 66, 90, -180, 180],

  ['Gulf of Mexico', 21.7, 31, -98, -81.5],
  ['Gulf of Mexico', 18, 21.7, -98, -89],
  ['Caribbean Sea', 15, 21.7, -89, -77],
  ['Caribbean Sea', 15, 20, -77, -72],
  ['Caribbean Sea', 10, 18.3, -84, -61],
  ['Caribbean Sea', 9, 10, -83, -75],
  ['Gulf of California', 29.5, 32, -115, -110],
  ['Gulf of California', 28, 29.5, -113.8, -110],
  ['Gulf of California', 25, 28, -112, -107],
  ['Gulf of California', 23.5, 25, -110.2, -107],
  ['Gulf of St Lawrence', 45.7, 51, -67, -58.5],
  ['Gulf of Alaska', 56, 61, -154, -136],
  ['Bering Sea', 56, 66, -180, -158],
  ['Bering Sea', 52.5, 56, -180, -168],
  ['Bering Sea', 54.3, 56, -168, -162],
  ['Bering Sea', 54, 66, 163, 180],
  ['Gulf of Guinea', -1, 7, -4, 10],

  ['Red Sea', 12.6, 30, 32, 43.5],
  ['Gulf of Aden', 10, 15.5, 42.5, 51.3],
  ['Persian Gulf', 23.5, 30.5, 47.5, 56.3],
  ['Gulf of Oman', 22.5, 27, 56.3, 61],
  ['Arabian Sea', 8, 26, 51.3, 77],
  ['Bay of Bengal', 7, 23, 80, 92.8],
  ['Bay of Bengal', 15, 23, 92.8, 94.6],
  ['Andaman Sea', 5.7, 17.5, 92.8, 99],
  ['Gulf of Thailand', 7.3, 13.6, 99, 104.8],
  ['Strait of Malacca', 2, 6, 97, 101.8],
  ['Strait of Malacca', 6, 7.3, 99, 100.3],
  ['Mozambique Channel', -25.5, -11, 32.5, 46],

  ['Java Sea', -7, -3, 106, 117],
  ['Sulu Sea', 6, 10.5, 118.7, 122.7],
  ['Celebes Sea', 1, 6, 117.5, 125.5],
  ['Makassar Strait', -5.5, 1, 116, 119.7],
  ['Flores Sea', -8.5, -5.5, 117, 122],
  ['Molucca Sea', -2, 3, 119.7, 127.6],
  ['Banda Sea', -8, -3, 120, 132],
  ['Timor Sea', -15.3, -8, 123, 131],
  ['Gulf of Carpentaria', -18, -12, 135.5, 142],
  ['Arafura Sea', -12.4, -3.5, 131, 142],
  ['Taiwan Strait', 23, 25.5, 117, 121],
  ['South China Sea', -3, 24, 100.3, 121],
  ['Yellow Sea', 33, 41, 117, 126.7],
  ['East China Sea', 24.5, 33, 119, 127],
  ['East China Sea', 27.5, 34.5, 126.7, 130],
  ['Sea of Japan', 35.3, 46, 127, 140],
  ['Sea of Japan', 34.5, 35.3, 128, 133],
  ['Sea of Japan', 43, 52, 137, 142],
  ['Sea of Okhotsk', 50, 63, 135, 156.5],
  ['Sea of Okhotsk', 57.5, 63, 156.5, 162],
  ['Sea of Okhotsk', 47, 50, 142, 153],
  ['Sea of Okhotsk', 44, 47, 142, 148],
  ['Philippine Sea', 5, 32, 121, 142],
  ['Solomon Sea', -10.5, -5.5, 147, 159],
  ['Coral Sea', -29, -7.4, 142, 167],
  ['Bass Strait', -41, -38, 143.5, 148.3],
  ['Tasman Sea', -42, -29, 147, 173.5],
  ['Tasman Sea', -43.5, -42, 147, 171.5],
  ['Tasman Sea', -47, -42, 147, 170],
  ['Great Australian Bight', -37, -31, 123, 137],

  ['Drake Passage', -62.5, -55, -70, -57],
  ['Southern Ocean', -90, -60, -180, 180],
  ['North Atlantic', 17, 66, -82, 15],
  ['North Atlantic', 0, 17, -70, 15],
  ['South Atlantic', -60, 0, -69.5, 20],
  ['Indian Ocean', -60, 10, 20, 120],
  ['Indian Ocean', -60, -8, 120, 147],
];

/** Right to about 15 km. Lakes count as land. */
export function isOverLand({ lat, lon }: LatLon): boolean {
  const row = shoreRows[Math.floor(((lat + 90) / 180) * shoreRows.length)];
  const shoresToTheWest = row ? cellsOf(row).filter((shoreLon) => Number(shoreLon) <= lon) : [];
  return shoresToTheWest.length % 2 === 1;
}

/** The name, with any article, of the water at a point that is not over land. */
export function seaAt({ lat, lon }: LatLon): string {
  const box = WATERS.find(
    ([, south, north, west, east]) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  const name = box?.[0] ?? (lat >= 0 ? 'North Pacific' : 'South Pacific');
  return name.endsWith(' Bay') ? name : `the ${name}`;
}
