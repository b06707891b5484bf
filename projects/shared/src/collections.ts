/** Every Firestore collection. The server's store reaches them through one accessor typed by this list. */
export const COLLECTIONS = [
  'events',
  'eventDigests',
  'flights',
  'trackPages',
  'journal',
  'tails',
  'sky',
  'checkpoints',
  'history',
  'control',
  'photos',
  'installs',
  'subscriptions',
  'alertJobs',
  'alertLogs',
] as const;

export type Collection = (typeof COLLECTIONS)[number];
