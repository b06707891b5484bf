import type { LatLon } from '@oddtrack/shared';
import { useIsUnreachable } from '../../hooks/queries/useIsUnreachable';
import { useRadar } from '../../hooks/queries/useRadar';
import { Awaiting } from '../connection/Awaiting';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { SourceCredits } from '../flight/SourceCredits';
import { SectionScroll } from '../ui/SectionScroll';
import { ContactList } from './ContactList';
import { ScopeView } from './ScopeView';

export const RADAR_VIEWS = ['scope', 'list'] as const;
export type RadarView = (typeof RADAR_VIEWS)[number];

interface Props {
  centre: LatLon;
  view: RadarView;
  rangeNm: number;
  onRangeChange: (rangeNm: number) => void;
}

export function LiveRadar({ centre, view, ...range }: Props) {
  const { query, contacts } = useRadar(centre);
  const unreachable = useIsUnreachable(query);
  if (!query.data)
    return (
      <SectionScroll>
        <Awaiting unreachable={unreachable} />
      </SectionScroll>
    );

  const credits = <SourceCredits sources={query.data.sources} />;
  return (
    <>
      <ConnectionBanner pinned live unreachable={unreachable} freshness={query.data.freshness} />
      {view === 'scope' ? (
        <ScopeView centre={centre} contacts={contacts} footer={credits} {...range} />
      ) : (
        <ContactList contacts={contacts} footer={credits} />
      )}
    </>
  );
}
