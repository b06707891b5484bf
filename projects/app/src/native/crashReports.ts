import * as Sentry from '@sentry/react-native';

const REMOVED = '[removed]';
const POSITION_FIELD = /^(lat|lon|lng|latitude|longitude|coords|http\.query)$/i;
const DECIMAL_NUMBER = /-?\d+\.\d+/g;
const URL_QUERY = /\?\S*=\S*/g;

/** Free text could quote a position, so it loses its queries and every decimal number. */
function scrubText(text: string): string {
  return text.replace(URL_QUERY, '').replace(DECIMAL_NUMBER, REMOVED);
}

function scrub<T>(part: T): T {
  const json = JSON.stringify({ part }, (field, value: unknown) => {
    if (POSITION_FIELD.test(field)) return REMOVED;
    return typeof value === 'string' ? scrubText(value) : value;
  });
  return (JSON.parse(json) as { part: T }).part;
}

function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { message, extra, request, breadcrumbs, exception } = event;
  return {
    ...event,
    // The native layer's breadcrumbs join an event without passing `beforeBreadcrumb`.
    ...scrub({ message, extra, request, breadcrumbs }),
    exception: exception && {
      values: exception.values?.map((thrown) => ({ ...thrown, value: scrub(thrown.value) })),
    },
  };
}

/** Starts Sentry for crashes alone: no tracing, replay, screenshots or personal data, and never a position. */
export function startCrashReports(dsn: string): (error: unknown) => void {
  Sentry.init({
    dsn,
    beforeBreadcrumb: (breadcrumb) => (breadcrumb.category === 'console' ? null : scrub(breadcrumb)),
    beforeSend: scrubEvent,
  });
  return Sentry.captureException;
}
