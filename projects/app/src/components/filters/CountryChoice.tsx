import { countryName, searchCountries } from '@oddtrack/shared/reference/countries';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../lib/filterPrefs';
import { Chip, ChipGroup } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import type { DraftProps } from './draft';

const MAX_MATCHES = 8;

export function CountryChoice({ draft: { countries }, onChange }: DraftProps) {
  const { t } = useTranslation('filters');
  const [query, setQuery] = useState('');
  const matches = query.trim() === '' ? null : searchCountries(query).slice(0, MAX_MATCHES);
  const offered = new Set([...(matches ?? []).map(({ code }) => code), ...countries]);

  function toggle(code: string) {
    onChange({ countries: toggled(countries, code) });
    setQuery('');
  }

  return (
    <>
      <SearchField label={t('countries.search')} value={query} onChangeText={setQuery} maxLength={60} />
      {matches?.length === 0 && (
        <Text variant="caption" tone="muted">
          {t('countries.none', { query: query.trim() })}
        </Text>
      )}
      {offered.size > 0 && (
        <ChipGroup>
          {[...offered].map((code) => {
            const selected = countries.includes(code);
            return (
              <Chip
                key={code}
                label={countryName(code)}
                selected={selected}
                trailingIcon={selected ? X : undefined}
                onPress={() => toggle(code)}
              />
            );
          })}
        </ChipGroup>
      )}
    </>
  );
}
