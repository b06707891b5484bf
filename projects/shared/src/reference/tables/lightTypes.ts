import type { TypeGroup } from './typeGroup';

export const LIGHT_TYPES: TypeGroup[] = [
  {
    traits: { engine: 'piston', category: 'general', silhouette: 'light', light: true },
    types: `
      C120|Cessna 120
      C140|Cessna 140
      C150|Cessna 150
      C152|Cessna 152
      C162|Cessna 162 Skycatcher
      C170|Cessna 170
      C172|Cessna 172
      C72R|Cessna 172RG
      C175|Cessna 175
      C177|Cessna 177 Cardinal
      C77R|Cessna 177RG Cardinal
      C180|Cessna 180
      C182|Cessna 182
      C82R|Cessna 182RG
      C82S|Cessna T182
      C185|Cessna 185
      C195|Cessna 195
      C205|Cessna 205
      C206|Cessna 206
      T206|Cessna T206
      C207|Cessna 207
      C210|Cessna 210
      T210|Cessna T210
      P210|Cessna P210
      C240|Cessna TTx
      COL3|Cessna 350
      COL4|Cessna 400
      J3|Piper Cub
      J5|Piper Cub Cruiser
      PA12|Piper Super Cruiser
      PA18|Piper Super Cub
      PA20|Piper Pacer
      PA22|Piper Tri-Pacer
      PA24|Piper Comanche
      PA25|Piper Pawnee
      P28A|Piper PA-28
      P28B|Piper PA-28 Dakota
      P28R|Piper Arrow
      P28S|Piper Turbo Arrow
      P28T|Piper Arrow IV
      P28U|Piper Turbo Arrow IV
      PA32|Piper PA-32
      P32R|Piper Saratoga
      P32T|Piper Lance II
      PA38|Piper Tomahawk
      PA46|Piper Malibu
      SR20|Cirrus SR20
      SR22|Cirrus SR22
      S22T|Cirrus SR22T
      DV20|Diamond DA20
      DA40|Diamond DA40
      DA50|Diamond DA50
      BE19|Beechcraft Sport
      BE23|Beechcraft Musketeer
      BE24|Beechcraft Sierra
      BE33|Beechcraft Bonanza 33
      BE35|Beechcraft Bonanza 35
      BE36|Beechcraft Bonanza 36
      BT36|Beechcraft Turbo Bonanza
      BE77|Beechcraft Skipper
      T34P|Beechcraft T-34 Mentor
      M20P|Mooney M20
      M20T|Mooney M20 Turbo
      AA1|Grumman AA-1
      AA5|Grumman AA-5
      RV4|Van's RV-4
      RV6|Van's RV-6
      RV7|Van's RV-7
      RV8|Van's RV-8
      RV9|Van's RV-9
      RV10|Van's RV-10
      RV12|Van's RV-12
      RV14|Van's RV-14
      SLG2|Sling 2
      SLG4|Sling 4
      ECHO|Tecnam P92
      SIRA|Tecnam P2002
      P208|Tecnam P2008
      TWEN|Tecnam P2010
      CH7A|Champion Citabria
      CH7B|Champion Citabria
      BL8|Champion Decathlon
      BL17|Bellanca Viking
      DR40|Robin DR400
      HR20|Robin HR200
      R200|Robin R2000
      TOBA|Socata TB10
      TB20|Socata TB20
      TAMP|Socata TB9
      G115|Grob G 115
      GA8|GippsAero Airvan
      DHC1|De Havilland Chipmunk
      DHC2|De Havilland Beaver
      DH82|De Havilland Tiger Moth
      M5|Maule M-5
      M7|Maule M-7
      HUSK|Aviat Husky
      CC11|CubCrafters Carbon Cub
      AC11|Rockwell Commander 112
      E300|Extra 300
      PTS2|Pitts S-2
      F260|SIAI-Marchetti SF.260
      CT4|PAC CT/4
      PIAT|Pipistrel Alpha Trainer
      PIVI|Pipistrel Virus
      PIPA|Pipistrel Panthera
      FDCT|Flight Design CT
      EV97|Evektor EuroStar
      EVSS|Evektor SportStar
      AP22|Aeroprakt A-22
      AP32|Aeroprakt A-32
      NG5|BRM Bristell
      VL3|JMB VL-3
      C42|Ikarus C42
      CRUZ|CSA SportCruiser
      GLST|Glasair GlaStar
      VEZE|Rutan VariEze
      LGEZ|Rutan Long-EZ
      L8|Luscombe 8
      NAVI|Ryan Navion
      A5|Icon A5
      ST75|Boeing Stearman
      T6|North American T-6 Texan
      T28|North American T-28 Trojan
      P51|North American P-51 Mustang
      SPIT|Supermarine Spitfire
      YK52|Yakovlev Yak-52
      AN2|Antonov An-2
      SONX|Sonex
      JABI|Jabiru
      JAB4|Jabiru J400
      ULAC|Microlight
    `,
  },
  {
    traits: { engine: 'piston', category: 'general', silhouette: 'turboprop', light: true },
    types: `
      PA23|Piper Apache
      PA27|Piper Aztec
      PA30|Piper Twin Comanche
      PA31|Piper Navajo
      PA34|Piper Seneca
      PA44|Piper Seminole
      AEST|Piper Aerostar
      BE18|Beechcraft 18
      BE50|Beechcraft Twin Bonanza
      BE55|Beechcraft Baron 55
      BE58|Beechcraft Baron 58
      B58T|Beechcraft Baron 58TC
      BE60|Beechcraft Duke
      BE76|Beechcraft Duchess
      BE95|Beechcraft Travel Air
      C310|Cessna 310
      C337|Cessna Skymaster
      P337|Cessna Skymaster
      C340|Cessna 340
      C402|Cessna 402
      C404|Cessna 404
      C414|Cessna 414
      C421|Cessna 421
      DA42|Diamond DA42
      DA62|Diamond DA62
      P06T|Tecnam P2006T
      P212|Tecnam P2012
      P68|Vulcanair P68
      BN2P|Britten-Norman Islander
      AC50|Aero Commander 500
    `,
  },
  {
    traits: { engine: 'electric', category: 'general', silhouette: 'light', light: true },
    types: `
      PIVE|Pipistrel Velis Electro
    `,
  },
  {
    traits: { engine: 'none', category: 'other', silhouette: 'glider', light: true },
    types: `
      GLID|Glider
      AS21|Schleicher ASK 21
      AS25|Schleicher ASH 25
      AS28|Schleicher ASW 28
      AS29|Schleicher ASG 29
      AS31|Schleicher ASH 31
      A33P|Schleicher AS 33
      ARCP|Schempp-Hirth Arcus
      DISC|Schempp-Hirth Discus
      DUOD|Schempp-Hirth Duo Discus
      NIMB|Schempp-Hirth Nimbus
      VENT|Schempp-Hirth Ventus
      VNTE|Schempp-Hirth Ventus
      DG1T|DG-1000
      DG80|DG-800
      LK17|LAK-17
      LS8|Rolladen-Schneider LS8
    `,
  },
  {
    traits: { engine: 'piston', category: 'other', silhouette: 'glider', light: true },
    types: `
      GLIM|Motor glider
      DIMO|Diamond Dimona
      SF25|Scheibe Falke
      G109|Grob G 109
    `,
  },
  {
    traits: { engine: 'none', category: 'other', silhouette: 'balloon', light: true },
    types: `
      BALL|Balloon
    `,
  },
  {
    traits: { engine: 'piston', category: 'other', silhouette: 'balloon', light: true },
    types: `
      SHIP|Airship
    `,
  },
  {
    traits: { engine: 'electric', category: 'other', silhouette: 'drone', light: true },
    types: `
      DRON|Drone
    `,
  },
];
