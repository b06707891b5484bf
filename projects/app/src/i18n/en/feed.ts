export const feed = {
  view: { label: 'Feed view', latest: 'Latest', highlights: 'Highlights' },
  refresh: 'Refresh',
  filters: 'Filters',
  card: { also: 'Also: {{rules}}', airportActivity: '{{icao}} · Airport activity' },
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
    upgrade: 'See 30 days with Pro',
  },
  highlights: { intro: 'The most unusual stories of the last 24 hours, ranked by fixed rules.' },
};
