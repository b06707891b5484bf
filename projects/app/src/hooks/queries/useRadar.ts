import { TICK_S, type LatLon } from '@oddtrack/shared';
import { useMemo } from 'react';
import { contactsAround } from '../../lib/contacts';
import { coarsen } from '../../services/location';
import { useApiQuery } from './useApiQuery';

/** The wait begins when a reply arrives, so it leaves this long for the next one to arrive within the tick. */
const REPLY_S = 0.5;

/** Live aircraft around an exact position, of which only the rounded form is sent. */
export function useRadar(centre: LatLon) {
  const query = useApiQuery('radar', coarsen(centre), { pollEveryS: TICK_S - REPLY_S });
  const blips = query.data?.blips;
  const contacts = useMemo(() => contactsAround(centre, blips ?? []), [centre, blips]);
  return { query, contacts };
}
