/** What the fakes keep on the device. A browser test sets these in `localStorage` before the app starts. */
export const DEV_STORAGE_KEYS = {
  account: 'oddtrack.dev.account',
  /** Any value makes the fake push service refuse its permission. */
  refusePush: 'oddtrack.dev.refusePush',
};

export function pushTokenOf(account: string): string {
  return `dev-push-${account}`;
}
