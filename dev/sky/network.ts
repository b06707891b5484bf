import { bothWays, parseRoute, parseRoutes, type Route } from './routes';

/** Each route of the network owns this many flight numbers, so that several flights can share it. */
export const NUMBERS_PER_ROUTE = 20;

const nextNumbers = new Map<string, number>();

/** Reads a list of `<operator> <type> <base> <destination>...`, and numbers each airline's routes. */
function parseNetwork(list: string): Route[] {
  return list.split(',').flatMap((entry) => {
    const [operator = '', typeCode, base, ...destinations] = entry.trim().split(/\s+/);
    return destinations.map((destination) => {
      const flightNumber = nextNumbers.get(operator) ?? 100 + 2 * (parseInt(operator, 36) % 200);
      nextNumbers.set(operator, flightNumber + NUMBERS_PER_ROUTE);
      return parseRoute(`${operator}${flightNumber} ${typeCode} ${base} ${destination}`);
    });
  });
}

/** Airports with a steady stream of arrivals and departures, and light aircraft around them. */
export const HUBS = [
  {
    departures: parseNetwork(`
      BAW A320 EGLL EGPH EGCC LSGG EKCH EDDL LFLL, EIN A320 EGLL EIDW EICK, KLM B738 EGLL EHAM,
      DLH A321 EGLL EDDF, AFR A320 EGLL LFPG, SWR BCS3 EGLL LSZH`),
    local: parseRoutes('G P28A EGKB EGTK, G P28A EGLF EGMC, G EC35 EGWU EGKA'),
  },
  {
    departures: parseNetwork(`
      JBU A320 KJFK KBOS KBUF KPWM KRDU KBTV, DAL A321 KJFK KDTW KORF KPIT, AAL B738 KJFK KDCA KCLE,
      ACA BCS3 KJFK CYYZ CYUL`),
    local: parseRoutes('N C172 KFRG KDXR, N C172 KMMU KISP, N EC35 KHPN KTTN'),
  },
  {
    departures: parseNetwork(`
      SWA B738 KLAX KLAS KOAK KSMF KTUS KRNO, UAL B38M KLAX KSFO KFAT, AAL B738 KLAX KPHX KABQ,
      DAL A321 KLAX KSLC, ASA B738 KLAX KSJC KSTS`),
    local: parseRoutes('N C172 KVNY KCNO, N C172 KCMA KLGB, N EC35 KBUR KSNA'),
  },
  {
    departures: parseNetwork(`
      JAL B738 RJTT RJOO RJCC RJFF RJSA RJNK RJOT, ANA A321 RJTT RJBB RJOA RJSK RJCH RJOM RJOK`),
    local: parseRoutes('JA C172 RJTY RJTO, JA EC35 RJTA RJAA, JA C172 RJAH RJTY'),
  },
];

export const WORLD_ROUTES = parseNetwork(`
  BAW B77W EGLL KJFK FAOR, VIR B789 EGLL KLAX, EZY A20N EGKK LEMG LIMC, RYR B738 EGSS LPPT LIRA,
  KLM E190 EHAM ENGM LKPR, KLM B789 EHAM SBGR, DLH A321 EDDM LEBL LGAV, DLH B748 EDDF KORD,
  AFR A320 LFPG LFMN, AFR A359 LFPG CYUL, SAS A20N EKCH ENBR EFHK, IBE A21N LEMD GCLP LIRF,
  THY A321 LTFM LOWW UGTB, WIF DH8D ENBR ENVA, CLX B748 ELLX UBBB, NJE C68A LFPB LEPA, VJT GLEX EGLF OMDB,
  DAL A321 KATL KMIA KMSP, DAL A359 KDTW EHAM, AAL B738 KDFW KDEN KCLT, UAL B38M KORD KIAH KEWR,
  UAL B789 KSFO YSSY, SWA B738 KDEN KSAN KMDW, ASA B738 KSEA PANC KSFO, ACA BCS3 CYVR CYYC,
  FDX B763 KMEM KPHL, FDX B77L PANC RJAA, UPS B748 KSDF EDDK, EJA C68A KTEB KPBI, LXJ GLF6 KVNY KDAL,
  AMX B38M MMMX MMUN MMMY, TAM A320 SBGR SBBR SBFZ SBPA, AVA A320 SKBO SKCG MPTO, LAN B789 SCEL SBGR,
  ARG B738 SAEZ SAME SBGL, ETH B789 HAAB DNMM, KQA E190 HKJK HTDA HUEN, SFR B738 FAOR FACT FAPE,
  MSR B738 HECA OEJN, UAE A388 OMDB EGLL VABB, UAE B77W OMDB OERK, QTR A359 OTHH VTBS OEJN,
  IGO A20N VIDP VABB VECC, SIA A359 WSSS WIII YMML, CPA A333 VHHH RCTP RPLL, CES A320 ZSPD ZBAA,
  KAL A333 RKSI RJAA, AXM A320 WMKK VTBS, ANA B77W RJTT RJCC, QFA B738 YSSY YMML YBBN, QFA A333 YPPH YSSY,
  VOZ B738 YMML YPAD, ANZ B789 NZAA YSSY, ANZ AT76 NZWN NZCH`).flatMap(bothWays);

/** Flown often enough for the detector to learn where they go. Each has an airport to divert to. */
export const LEARNED_ROUTES = [
  ['BAW832 A320 EGLL EIDW', 'EINN'],
  ['UAL2417 B38M KMCI KDEN', 'KCOS'],
  ['QFA1451 B738 YMML YSSY', 'YSCB'],
  ['DLH2063 A321 EDDH EDDM', 'EDDN'],
  ['TAM3044 A320 SBBR SBGR', 'SBKP'],
  ['IGO5312 A20N VAAH VIDP', 'VIJP'],
  ['JAL3009 B738 RJAA RJOO', 'RJGG'],
  ['SFR2104 B738 FAEL FAOR', 'FALA'],
].map(([route = '', alternate = '']) => ({ route: parseRoute(route), alternate }));

/** Also learned, without which a hold near London could be for any of its airports until the flight lands. */
export const HEATHROW_ARRIVALS = parseRoutes(`
  BAW1445 A320 EGPH EGLL, KLM1007 B738 EHAM EGLL, EIN1164 A320 EIDW EGLL, AFR1680 A320 LFPG EGLL,
  DLH1914 A321 EDDF EGLL, BAW1727 A320 LSGG EGLL, SWR1332 BCS3 LSZH EGLL`);

/** Plain flights between bases, without which these types would count as rare. */
export const MILITARY_FERRIES = parseRoutes(`
  QID71 K35R EGUN ETAR, HOMER52 R135 KLNK KTIK, RCH418 C17 KCHS KDOV, VVRC27 P8 KNIP KNGU,
  DRAGON14 U2 KBAB KPMD, FORTE16 Q4 KEDW KBAB`);
