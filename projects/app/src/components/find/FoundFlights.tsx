import type { ResponseOf } from '@oddtrack/shared';
import { looksLikeFlightNumber } from '@oddtrack/shared/reference/flightNumbers';
import type { UseQueryResult } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useIsUnreachable } from '../../hooks/queries/useIsUnreachable';
import { useTier } from '../../hooks/useTier';
import { Awaiting } from '../connection/Awaiting';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Banner } from '../ui/Banner';
import { Notice } from '../ui/Notice';
import { Row, RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { LegCard } from './LegCard';

interface Props {
  query: string;
  found: UseQueryResult<ResponseOf<'find'>>;
  onUpgrade: () => void;
}

export function FoundFlights({ query, found, onUpgrade }: Props) {
  const { t } = useTranslation('find');
  const tier = useTier();
  const unreachable = useIsUnreachable(found);
  if (!found.data) return <Awaiting unreachable={unreachable} />;

  const { dayCutShort } = found.data;
  const legs = [...found.data.flights].sort((a, b) => a.firstSeen - b.firstSeen);
  return (
    <>
      <ConnectionBanner unreachable={unreachable} />
      {dayCutShort && tier === 'pro' && (
        <Banner icon={CalendarClock} tone="muted" message={t('cutShort.pro')} />
      )}
      {dayCutShort && tier === 'free' && (
        <RowGroup>
          <Row
            icon={CalendarClock}
            title={t('cutShort.free')}
            detail={t('cutShort.freeDetail')}
            onPress={onUpgrade}
          />
        </RowGroup>
      )}
      {legs.length === 0 ? (
        <Notice
          icon={SearchX}
          title={t('notFound.title')}
          body={t(looksLikeFlightNumber(query) ? 'notFound.number' : 'notFound.other')}
        />
      ) : (
        <Section title={t('legs', { count: legs.length })} note={t('timeZone')}>
          {legs.map((flight) => (
            <LegCard key={flight.id} flight={flight} outdated={unreachable} />
          ))}
        </Section>
      )}
    </>
  );
}
