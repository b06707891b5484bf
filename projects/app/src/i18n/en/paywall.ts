export const paywall = {
  brand: 'Oddtrack Pro',
  headline: 'See it while it happens',
  benefit: {
    happening: { title: 'Happening now', detail: 'Watch flights before a rule confirms them.' },
    alerts: { title: 'Alerts', detail: 'Emergencies, military, or near your airport.' },
    history: { title: '30 days of history', detail: 'Browse, find and replay the whole month.' },
  },
  plans: 'Plans',
  plan: {
    monthly: { name: 'Monthly', period: 'a month', unpriced: 'Billed each month' },
    yearly: { name: 'Yearly', period: 'a year', unpriced: 'Billed once a year' },
  },
  subscribe: 'Subscribe',
  subscribeFor: 'Subscribe for {{price}} {{period}}',
  continue: 'Continue',
  restore: 'Restore purchase',
  terms: 'Renews until you cancel in your store account.',
  plansFailed: 'The store did not send its prices. Check your connection.',
  outcome: {
    purchased: 'Welcome to Pro.',
    restored: 'Pro is restored on this phone.',
    failed: 'The store could not finish that. Please try again.',
    nothing_to_restore: 'This store account has no active subscription.',
    unconfirmed:
      'Your purchase is safe, but Oddtrack could not be reached. Pro unlocks by itself once you are back online.',
    refused: 'This purchase could not be verified, or is already in use on five devices.',
    unavailable: 'Purchases are not available in this version of Oddtrack. Everything free keeps working.',
  },
};
