import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SavedAirport } from '../../store/settings';
import { GUTTER } from '../../theme/metrics';
import { Chip, ChipGroup } from '../ui/Chip';

interface Props {
  airport: SavedAirport | null;
  onUseLocation: () => void;
  onPickAirport: () => void;
}

export function CentreChoice({ airport, onUseLocation, onPickAirport }: Props) {
  const { t } = useTranslation('radar');
  return (
    <ChipGroup role="radiogroup" aria-label={t('centre.label')} style={styles.chips}>
      <Chip
        role="radio"
        icon={LocateFixed}
        label={t('centre.myLocation')}
        selected={airport === null}
        onPress={onUseLocation}
      />
      <Chip
        role="radio"
        icon={TowerControl}
        trailingIcon={ChevronDown}
        label={airport?.shortName ?? t('centre.airport')}
        accessibilityHint={t('prompt.pickAirport')}
        selected={airport !== null}
        onPress={onPickAirport}
      />
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ chips: { paddingHorizontal: GUTTER, marginTop: -4, paddingBottom: 8 } });
