import type { FilterPrefs } from '../../store/filters';

/** The filters as the sheet has them before Apply. */
export interface DraftProps {
  draft: FilterPrefs;
  onChange: (change: Partial<FilterPrefs>) => void;
}
