export const feed = {
  title: 'Oddtrack',
  view: { label: 'Feed view', latest: 'Latest', highlights: 'Highlights' },
  refresh: 'Refresh',
  card: {
    also: 'Also: {{rules}}',
    another: 'Another {{rule}}',
    airportActivity: '{{icao}} · Airport activity',
  },
  leftOff: 'You left off here',
  noMatch: {
    title: 'Nothing matches these filters',
    body: 'Try a wider area or more event types.',
    reset: 'Reset',
  },
  quiet: { title: 'The sky is quiet', body: 'Unusual flights appear here as soon as a rule confirms them.' },
  end: {
    free: 'That’s everything from the last 48 hours.',
    pro: 'That’s everything from the last 30 days.',
  },
  highlights: { intro: 'The most unusual stories of the last 24 hours' },
  happening: {
    title: 'Happening now',
    confirmed: 'Confirmed',
    none: 'Nothing is unfolding right now. Flights appear here before a rule confirms them.',
    paused: 'Paused until the connection is back.',
  },
};
