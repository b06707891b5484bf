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

/** Airports that gained or lost their airlines since the source's list of services was made. */
export const GAINED_SERVICE = 'VDTI FNBJ VYNT MKJP KMHT VAHS LTDB VNPR LIRZ DNAS'.split(' ');
export const LOST_SERVICE = 'VDPP LTBA LTAF VARK'.split(' ');

/** The best-known airports, roughly in order of passengers. They lead every search. */
export const BEST_KNOWN =
  `KATL OMDB KDFW RJTT EGLL KDEN LTFM KORD VIDP ZSPD KLAX ZGGG RKSI LFPG WSSS ZBAA EHAM LEMD
  KJFK VTBS EDDF ZGSZ KCLT KLAS KMCO WMKK KMIA LEBL ZUTF VABB WIII VHHH OTHH KSEA KPHX KSFO RPLL ZBAD LIRF KEWR
  KIAH ZSSS CYYZ SKBO MMMX RCTP UUEE SBGR KBOS EGKK EDDM LTFJ YSSY VOBL KMSP YMML EIDW LPPT KLGA LFPO RJAA
  LOWW LGAV LSZH EGCC EKCH EGSS LIMC KIAD ENGM CYVR KDCA SCEL EDDB KSAN SPJC EBBR SBSP ESSA CYUL EGGW EGLC`.split(
    /\s+/,
  );

/** By airport or by country. All of China's airports keep Beijing time. */
export const TIME_ZONES: Record<string, string> = { CN: 'Asia/Shanghai', KXWA: 'America/Chicago' };
