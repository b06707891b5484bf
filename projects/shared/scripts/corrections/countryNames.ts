/** Parts of Saint Helena, under whose code the airport data lists them. */
export const NOT_COUNTRIES = ['AC', 'TA'];

/** The name to show, then others that people search by. */
export const COUNTRY_NAMES: Record<string, string[]> = {
  AE: ['United Arab Emirates', 'UAE'],
  CI: ['Ivory Coast', "Côte d'Ivoire"],
  CD: ['Democratic Republic of the Congo', 'DRC', 'DR Congo'],
  CV: ['Cape Verde', 'Cabo Verde'],
  CZ: ['Czechia', 'Czech Republic'],
  GB: ['United Kingdom', 'UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  KR: ['South Korea', 'Korea'],
  MM: ['Myanmar', 'Burma'],
  MO: ['Macau', 'Macao'],
  NL: ['Netherlands', 'The Netherlands', 'Holland'],
  SZ: ['Eswatini', 'Swaziland'],
  TL: ['Timor-Leste', 'East Timor'],
  TR: ['Türkiye', 'Turkey'],
  US: ['United States', 'US', 'USA', 'America', 'United States of America'],
};
