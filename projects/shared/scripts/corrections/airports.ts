import { rowsOf } from '../../src/reference/packedRows';
import type { SourceAirport } from '../sources';

/** Large airports that the source leaves out for want of an elevation. These elevations are approximate. */
export const MISSING_AIRPORTS = rowsOf(`
  ZGOW|SWA|Jieyang Chaoshan International Airport|Jieyang|CN|23.552|116.5033|50
  ZGZJ|ZHA|Zhanjiang Wuchuan International Airport|Zhanjiang|CN|21.4817|110.5903|50
  ZLDH|DNH|Dunhuang Mogao International Airport|Dunhuang|CN|40.162|94.8128|3690
  ZSLG|LYG|Lianyungang Huaguoshan International Airport|Lianyungang|CN|34.4141|119.179|20
  ZSTX|TXN|Huangshan Tunxi International Airport|Huangshan|CN|29.7333|118.256|440
  WPOC|OEC|Oecusse Rota do Sândalo International Airport|Oecusse|TL|-9.1981|124.343|20
  YSWS|WSI|Western Sydney International Airport|Sydney|AU|-33.8881|150.7147|260
`).map(
  ([
    ident = '',
    iata = '',
    name = '',
    municipality = '',
    countryCode = '',
    lat,
    lon,
    elevationFt,
  ]): SourceAirport => ({
    ident,
    gpsCode: null,
    iata,
    name,
    municipality,
    countryCode,
    size: 'large',
    lat: Number(lat),
    lon: Number(lon),
    elevationFt: Number(elevationFt),
  }),
);

/** By the source's ident. */
export const ICAO_CODES: Record<string, string> = {};

export const SCHEDULED_SERVICE: Record<string, boolean> = {};

/** By airport or by country. All of China's airports keep Beijing time. */
export const TIME_ZONES: Record<string, string> = { CN: 'Asia/Shanghai', KXWA: 'America/Chicago' };
