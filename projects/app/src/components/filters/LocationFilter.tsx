import { CONTINENTS, FILTER_RADII_KM } from '@oddtrack/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWhereabouts } from '../../hooks/queries/useWhereabouts';
import { useWording } from '../../hooks/useWording';
import { problemWith, type LocationProblem } from '../../services/location';
import { useStored } from '../../store';
import { LOCATION_MODES, type FilterPrefs } from '../../store/filters';
import { HomeAirportPicker } from '../settings/HomeAirportPicker';
import { Banner } from '../ui/Banner';
import { Chip, ChipGroup } from '../ui/Chip';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { ChipChoices } from './ChipChoices';
import { CountryChoice } from './CountryChoice';
import type { DraftProps } from './draft';

export function LocationFilter({ draft, onChange }: DraftProps) {
  const { t } = useTranslation('filters');
  const wording = useWording();
  const homeAirport = useStored((state) => state.settings.homeAirport);
  const { ask } = useWhereabouts(false);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const [pickingHome, setPickingHome] = useState(false);
  const lastChosen = useRef(draft.locationMode);
  const mode = draft.locationMode;

  async function choose(locationMode: FilterPrefs['locationMode']) {
    lastChosen.current = locationMode;
    setProblem(null);
    if (locationMode === 'home' && !homeAirport) return setPickingHome(true);
    onChange({ locationMode });
    if (locationMode !== 'near_me') return;

    const found = problemWith(await ask());
    if (!found || lastChosen.current !== 'near_me') return;
    setProblem(found);
    onChange({ locationMode: 'anywhere' });
  }

  return (
    <Section title={t('location.title')}>
      <ChipGroup role="radiogroup" aria-label={t('location.title')}>
        {LOCATION_MODES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`location.${option}`)}
            selected={mode === option}
            onPress={() => void choose(option)}
          />
        ))}
      </ChipGroup>
      {problem && <Banner icon={MapPinOff} message={t(`location.${problem}`)} />}
      {(mode === 'near_me' || mode === 'home') && (
        <>
          <Segmented
            label={t('location.radius')}
            options={FILTER_RADII_KM.map((value) => ({ value, label: wording.distance(value) }))}
            value={draft.radiusKm}
            onChange={(radiusKm) => onChange({ radiusKm })}
          />
          <Text variant="caption" tone="muted">
            {mode === 'home'
              ? t('location.aroundHome', { airport: homeAirport?.shortName })
              : t('location.privacy')}
          </Text>
        </>
      )}
      {mode === 'continents' && (
        <ChipChoices
          options={CONTINENTS}
          chosen={draft.continents}
          nameOf={wording.continentName}
          onChange={(continents) => onChange({ continents })}
        />
      )}
      {mode === 'countries' && <CountryChoice draft={draft} onChange={onChange} />}
      {pickingHome && (
        <HomeAirportPicker
          onPicked={() => onChange({ locationMode: 'home' })}
          onClose={() => setPickingHome(false)}
        />
      )}
    </Section>
  );
}
