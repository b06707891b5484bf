export const common = {
  appName: 'Oddtrack',
  tabs: { Feed: 'Feed', Find: 'Find', Radar: 'Radar', Settings: 'Settings' },
  back: 'Back',
  close: 'Close',
  clearText: 'Clear text',
  loading: 'Loading',
  retry: 'Try again',
  seeMonth: 'See 30 days with Pro',
  badge: { live: 'Live', pro: 'Pro', routine: 'Routine', provisional: 'Not yet confirmed' },
  ago: {
    now: 'just now',
    minutes: '{{count}} min ago',
    hours: '{{count}} h ago',
    days: '{{count}} days ago',
  },
  offline: {
    saved: 'Offline, showing saved results',
    paused: 'Offline, showing saved results. Live updates are paused.',
  },
  stale: {
    since: 'Data delayed, last update {{ago}}',
    never: 'No positions have come in yet.',
  },
  unreachable: {
    title: 'Can’t reach Oddtrack',
    body: 'Check your connection. This screen fills in by itself once it is back.',
  },
  crash: { title: 'Something went wrong', body: 'Your settings are safe. Try again, or reopen the app.' },
};
