import { AIRCRAFT_CATEGORIES } from '@oddtrack/shared';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ChipChoices } from '../components/filters/ChipChoices';
import { EventTypeFilter } from '../components/filters/EventTypeFilter';
import { LocationFilter } from '../components/filters/LocationFilter';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { RowGroup } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SectionScroll } from '../components/ui/SectionScroll';
import { SwitchRow } from '../components/ui/SwitchRow';
import { useEventFilter } from '../hooks/useEventFilter';
import { useGoBack } from '../hooks/useGoBack';
import { useWording } from '../hooks/useWording';
import { filtersChanged, NO_FILTERS, type FilterPrefs } from '../store/filters';
import { GUTTER } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';

export function FiltersScreen() {
  const { t } = useTranslation(['filters', 'common']);
  const styles = useStyles();
  const dispatch = useDispatch();
  const close = useGoBack();
  const wording = useWording();
  const [draft, setDraft] = useState(useEventFilter().prefs);
  const change = (part: Partial<FilterPrefs>) => setDraft((current) => ({ ...current, ...part }));

  function apply() {
    dispatch(filtersChanged(draft));
    close();
  }

  return (
    <Screen
      kind="sheet"
      title={t('title')}
      actions={
        <>
          <Button kind="plain" label={t('clear')} onPress={() => setDraft(NO_FILTERS)} />
          <IconButton icon={X} label={t('common:close')} onPress={close} />
        </>
      }
    >
      <SectionScroll>
        <LocationFilter draft={draft} onChange={change} />
        <EventTypeFilter draft={draft} onChange={change} />
        <Section title={t('aircraft')} note={t('selected', { count: draft.categories.length })}>
          <ChipChoices
            options={AIRCRAFT_CATEGORIES}
            chosen={draft.categories}
            nameOf={wording.categoryName}
            onChange={(categories) => change({ categories })}
          />
        </Section>
        <RowGroup>
          <SwitchRow
            title={t('routine.title')}
            detail={t('routine.detail')}
            value={draft.includeRoutine}
            onChange={(includeRoutine) => change({ includeRoutine })}
          />
        </RowGroup>
      </SectionScroll>
      <View style={styles.footer}>
        <Button label={t('apply')} onPress={apply} />
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
