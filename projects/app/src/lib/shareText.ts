import type { Flight, FlightEvent, SourceCredit } from '@oddtrack/shared';
import type { Wording } from '@oddtrack/shared/wording/index';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { i18n } from '../i18n';
import { linkToEvent, linkToFlight } from '../navigation/links';
import { identityLine, operatorAndType } from './flightNames';
import { routeLine } from './routeLine';
import { creditLine } from './sourceCredit';

interface Shared {
  flight: Flight;
  event: FlightEvent | undefined;
  sources: SourceCredit[];
}

export function shareText({ flight, event, sources }: Shared, wording: Wording): string {
  const paragraphs = [
    event ? [headlineOf(event, wording), wording.explanation(event)] : [routeLine(flight)],
    [
      [operatorAndType(flight), identityLine(flight)].filter(Boolean).join(' · '),
      utcTime(event?.eventTime ?? flight.firstSeen),
      wording.outcome(flight, event?.eventTime),
    ],
    [
      i18n.t('flight:share.link', { link: event ? linkToEvent(event.id) : linkToFlight(flight.id) }),
      creditLine(sources),
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function headlineOf(event: FlightEvent, wording: Wording): string {
  const headline = wording.headline(event);
  return event.state === 'confirmed' ? headline : i18n.t('flight:share.provisional', { headline });
}

/** The reader may be anywhere in the world. */
function utcTime(epochS: number): string {
  // "Thu, 07 Jan 2027 14:32:10 GMT", less its weekday, seconds and zone.
  return i18n.t('flight:share.time', { time: fromUnixTime(epochS).toUTCString().slice(5, 22) });
}
