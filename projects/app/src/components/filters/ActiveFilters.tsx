import { FAMILIES } from '@oddtrack/shared';
import { countryName } from '@oddtrack/shared/reference/countries';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useWording } from '../../hooks/useWording';
import { includesAll, rulesOf, toggled } from '../../lib/filterPrefs';
import { useStored } from '../../store';
import { filtersChanged, type FilterPrefs } from '../../store/filters';
import { FAMILY_ICONS } from '../../theme/familyIcons';
import { GUTTER } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

interface Props {
  prefs: FilterPrefs;
  /** False above a list that never holds routine events. */
  withRoutine: boolean;
}

/** A chip for each filter in force. A tap takes it away. */
export function ActiveFilters({ prefs, withRoutine }: Props) {
  const { t } = useTranslation('filters');
  const dispatch = useDispatch();
  const wording = useWording();
  const homeAirport = useStored((state) => state.settings.homeAirport);
  const { ruleIds, locationMode, radiusKm, continents, countries, categories, includeRoutine } = prefs;

  const chip = (icon: LucideIcon, label: string, without: Partial<FilterPrefs>) => (
    <Chip
      key={label}
      icon={icon}
      label={label}
      trailingIcon={X}
      aria-label={t('remove', { label })}
      onPress={() => dispatch(filtersChanged(without))}
    />
  );
  const circleChip = (place?: string) =>
    chip(MapPin, t('location.within', { place, radius: wording.distance(radiusKm) }), {
      locationMode: 'anywhere',
    });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {FAMILIES.flatMap((family) => {
        const rules = rulesOf(family);
        const icon = FAMILY_ICONS[family];
        if (includesAll(ruleIds, rules))
          return chip(icon, wording.familyName(family), { ruleIds: toggled(ruleIds, ...rules) });
        return rules
          .filter((rule) => ruleIds.includes(rule))
          .map((rule) => chip(icon, wording.ruleName(rule), { ruleIds: toggled(ruleIds, rule) }));
      })}
      {locationMode === 'near_me' && circleChip(t('location.near_me'))}
      {locationMode === 'home' && circleChip(homeAirport?.shortName)}
      {locationMode === 'continents' &&
        continents.map((code) =>
          chip(MapPin, wording.continentName(code), { continents: toggled(continents, code) }),
        )}
      {locationMode === 'countries' &&
        countries.map((code) => chip(MapPin, countryName(code), { countries: toggled(countries, code) }))}
      {categories.map((category) =>
        chip(Plane, wording.categoryName(category), { categories: toggled(categories, category) }),
      )}
      {withRoutine &&
        chip(includeRoutine ? Eye : EyeOff, t(includeRoutine ? 'routine.shown' : 'routine.hidden'), {
          includeRoutine: !includeRoutine,
        })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
});
