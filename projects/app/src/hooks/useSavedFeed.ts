import type { FlightEvent } from '@oddtrack/shared';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { eventsPassing } from '../lib/filterPrefs';
import { useStored } from '../store';
import { feedPageSaved } from '../store/savedFeed';
import type { FilterInForce } from './useEventFilter';

/** Keeps the feed's newest page, and gives back the saved cards for these filters, if there are any. */
export function useSavedFeed(
  { filter, key }: FilterInForce,
  newest: FlightEvent[] | undefined,
  unreachable: boolean,
): FlightEvent[] | undefined {
  const dispatch = useDispatch();
  const page = useStored((state) => state.savedFeed.page);

  useEffect(() => {
    if (newest) dispatch(feedPageSaved({ filterKey: key, events: newest }));
  }, [dispatch, key, newest]);

  if (page?.filterKey === key) return page.events;
  // A page saved under other filters is only part of the answer, so it shows only when there is no other.
  return page && filter && unreachable ? eventsPassing(filter, page.events) : undefined;
}
