import type { TypeGroup } from './typeGroup';

export const BUSINESS_TYPES: TypeGroup[] = [
  {
    traits: { engine: 'jet', category: 'bizjet', silhouette: 'bizjet' },
    types: `
      C25C|Cessna Citation CJ4
      C560|Cessna Citation V
      C56X|Cessna Citation Excel
      C650|Cessna Citation III
      C680|Cessna Citation Sovereign
      C68A|Cessna Citation Latitude
      C700|Cessna Citation Longitude
      C750|Cessna Citation X
      CL30|Bombardier Challenger 300
      CL35|Bombardier Challenger 350
      CL60|Bombardier Challenger 600
      GL5T|Bombardier Global 5000
      GL7T|Bombardier Global 7500
      GLEX|Bombardier Global Express
      LJ31|Learjet 31
      LJ35|Learjet 35
      LJ40|Learjet 40
      LJ45|Learjet 45
      LJ55|Learjet 55
      LJ60|Learjet 60
      LJ70|Learjet 70
      LJ75|Learjet 75
      ASTR|Gulfstream G100
      G150|Gulfstream G150
      GALX|Gulfstream G200
      G280|Gulfstream G280
      GLF2|Gulfstream II
      GLF3|Gulfstream III
      GLF4|Gulfstream IV
      GLF5|Gulfstream V/G550
      GLF6|Gulfstream G650
      GA4C|Gulfstream G400
      GA5C|Gulfstream G500
      GA6C|Gulfstream G600
      GA7C|Gulfstream G700
      GA8C|Gulfstream G800
      FA10|Dassault Falcon 10
      FA20|Dassault Falcon 20
      FA50|Dassault Falcon 50
      F900|Dassault Falcon 900
      F2TH|Dassault Falcon 2000
      FA6X|Dassault Falcon 6X
      FA7X|Dassault Falcon 7X
      FA8X|Dassault Falcon 8X
      E35L|Embraer Legacy 600
      E545|Embraer Praetor 500
      E550|Embraer Praetor 600
      E55P|Embraer Phenom 300
      BE40|Hawker 400
      H25B|Hawker 800
      H25C|Hawker 1000
      HA4T|Hawker 4000
      BE4W|Nextant 400XT
      PC24|Pilatus PC-24
      WW24|IAI Westwind
      SBR1|Rockwell Sabreliner
    `,
  },
  {
    traits: { engine: 'jet', category: 'bizjet', silhouette: 'bizjet', light: true },
    types: `
      C500|Cessna Citation I
      C501|Cessna Citation I/SP
      C510|Cessna Citation Mustang
      C525|Cessna Citation CJ1
      C25A|Cessna Citation CJ2
      C25B|Cessna Citation CJ3
      C25M|Cessna Citation M2
      C550|Cessna Citation II
      C551|Cessna Citation II/SP
      C55B|Cessna Citation Bravo
      E50P|Embraer Phenom 100
      SF50|Cirrus Vision Jet
      EA50|Eclipse 500
      HDJT|Honda HondaJet
      PRM1|Beechcraft Premier
      LJ24|Learjet 24
      LJ25|Learjet 25
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'general', silhouette: 'turboprop', light: true },
    types: `
      BE9L|Beechcraft King Air 90
      BE9T|Beechcraft King Air F90
      BE10|Beechcraft King Air 100
      BE20|Beechcraft King Air 200
      BE30|Beechcraft King Air 300
      B350|Beechcraft King Air 350
      BE99|Beechcraft 99
      C425|Cessna Conquest I
      C441|Cessna Conquest II
      F406|Cessna Caravan II
      PAY1|Piper Cheyenne I
      PAY2|Piper Cheyenne II
      PAY3|Piper Cheyenne III
      PAY4|Piper Cheyenne 400
      P180|Piaggio Avanti
      MU2|Mitsubishi MU-2
      AC90|Rockwell Turbo Commander
      AC95|Rockwell Jetprop Commander
      DHC6|De Havilland Twin Otter
      D228|Dornier 228
      L410|Let L-410
      E110|Embraer Bandeirante
      E121|Embraer Xingu
      SW3|Swearingen Merlin
      JS31|BAe Jetstream 31
      BN2T|Britten-Norman Turbine Islander
      SC7|Short Skyvan
      Y12|Harbin Y-12
      V10|Rockwell OV-10 Bronco
    `,
  },
  {
    traits: { engine: 'turboprop', category: 'general', silhouette: 'light', light: true },
    types: `
      PC12|Pilatus PC-12
      PC6T|Pilatus Turbo Porter
      PC7|Pilatus PC-7
      PC9|Pilatus PC-9
      C208|Cessna Caravan
      TBM7|Daher TBM 700
      TBM8|Daher TBM 850
      TBM9|Daher TBM 900
      K100|Daher Kodiak 100
      KODI|Daher Kodiak 100
      K900|Daher Kodiak 900
      P46T|Piper Meridian
      M600|Piper M600
      M700|Piper M700
      EPIC|Epic E1000
      P750|PAC P-750
      DH2T|De Havilland Turbo Beaver
      DH3T|De Havilland Turbo Otter
      AT3T|Air Tractor AT-402
      AT5T|Air Tractor AT-502
      AT6T|Air Tractor AT-602
      AT8T|Air Tractor AT-802
      SS2T|Ayres Turbo Thrush
      G12T|Grob G 120TP
      TUCA|Embraer Tucano
    `,
  },
];
