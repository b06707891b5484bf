const ENGLISH_NAMES = new Map(
  Object.entries({
    'New York City': 'New York',
    'Frankfurt am Main': 'Frankfurt',
    Köln: 'Cologne',
    Nürnberg: 'Nuremberg',
    Zürich: 'Zurich',
    Genève: 'Geneva',
    Antwerpen: 'Antwerp',
    Gent: 'Ghent',
    Brugge: 'Bruges',
    Göteborg: 'Gothenburg',
    Sevilla: 'Seville',
    Montréal: 'Montreal',
    Québec: 'Quebec City',
    Napoli: 'Naples',
    Firenze: 'Florence',
    Venezia: 'Venice',
    Genova: 'Genoa',
    Torino: 'Turin',
    Luzern: 'Lucerne',
    'Newcastle upon Tyne': 'Newcastle',
    'Nur-Sultan': 'Astana',
    Kiev: 'Kyiv',
    Thessaloníki: 'Thessaloniki',
    Irákleion: 'Heraklion',
    'Las Palmas de Gran Canaria': 'Las Palmas',
  }),
);

/** The name under which English speakers know a town that the sources spell otherwise. */
export const englishTownName = (name: string) => ENGLISH_NAMES.get(name) ?? name;
