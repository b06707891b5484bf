export const filters = {
  title: 'Filters',
  clear: 'Clear',
  apply: 'Apply',
  selected: '{{count}} selected',
  selected_zero: 'All',
  remove: 'Remove filter: {{label}}',
  eventTypes: 'Event types',
  aircraft: 'Aircraft',
  location: {
    title: 'Location',
    anywhere: 'Anywhere',
    near_me: 'Near me',
    home: 'Home airport',
    continents: 'Continents',
    countries: 'Countries',
    radius: 'Radius',
    within: '{{place}} · {{radius}}',
    aroundHome: 'Around {{airport}}. You can change it in Settings.',
    privacy: 'Your position is rounded to about 11 km before it leaves the phone.',
    denied:
      'Location permission is off, so the filter is back to Anywhere. Allow location in your phone’s settings to use Near me.',
    unavailable:
      'Your position could not be found, so the filter is back to Anywhere. Check that location services are on.',
  },
  countries: { search: 'Search countries', none: 'No country matches “{{query}}”.' },
  routine: {
    title: 'Show routine events',
    detail:
      'Training circuits, ordinary arrivals and the like. They meet a rule but are seldom worth a look.',
    hidden: 'Routine events hidden',
    shown: 'Routine events shown',
  },
};
