import { useColors } from '../../theme/useTheme';

const PALE_ALPHA = '99';

/** Two strengths of the family's colour, so that a stacked bar reads without colour vision. */
export function useKindColors() {
  const { airport } = useColors().family;
  return { holds: airport + PALE_ALPHA, goArounds: airport };
}
