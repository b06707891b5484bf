import { MAX_FIND_QUERY_LENGTH } from '@oddtrack/shared';
import { compactCode } from '@oddtrack/shared/reference/flightNumbers';
import { useNavigation } from '@react-navigation/native';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AirportPicker } from '../components/airport/AirportPicker';
import { DayRow } from '../components/find/DayRow';
import { FoundFlights } from '../components/find/FoundFlights';
import { SearchGuide } from '../components/find/SearchGuide';
import { Button } from '../components/ui/Button';
import { Row, RowGroup } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { SearchField } from '../components/ui/SearchField';
import { SectionScroll } from '../components/ui/SectionScroll';
import { Text } from '../components/ui/Text';
import { useServices } from '../context/ServicesContext';
import { useFoundFlights } from '../hooks/queries/useFoundFlights';
import { useCloseOnLeave } from '../hooks/useCloseOnLeave';
import { useFindDay } from '../hooks/useFindDay';
import { useTier } from '../hooks/useTier';

const MIN_CODE_LENGTH = 2;

export function FindScreen() {
  const { t } = useTranslation('find');
  const { DatePicker } = useServices();
  const navigation = useNavigation();
  const tier = useTier();
  const { day, earliest, today, pickDay, wishForDay } = useFindDay();
  const [text, setText] = useState('');
  const [query, setQuery] = useState<string | null>(null);
  const [refused, setRefused] = useState(false);
  const [picker, setPicker] = useState<'date' | 'airport' | null>(null);
  const found = useFoundFlights(query, day);
  const searchable = compactCode(text).length >= MIN_CODE_LENGTH;
  useCloseOnLeave(() => setPicker(null));

  function type(typed: string) {
    setText(typed);
    setRefused(false);
    if (typed === '') setQuery(null);
  }

  function search() {
    setQuery(searchable ? text : null);
    if (searchable) Keyboard.dismiss();
  }

  function searchOn(picked: Date) {
    setPicker(null);
    pickDay(picked);
    search();
  }

  function submit() {
    setRefused(!searchable);
    if (text === query) void found.refetch();
    search();
  }

  function upgrade() {
    setPicker(null);
    Keyboard.dismiss();
    navigation.navigate('Paywall');
  }

  return (
    <Screen title={t('title')}>
      <SectionScroll>
        <View style={styles.form}>
          <SearchField
            label={t('field')}
            autoCapitalize="characters"
            maxLength={MAX_FIND_QUERY_LENGTH}
            value={text}
            onChangeText={type}
            onSubmitEditing={submit}
          />
          {refused && (
            <Text role="alert" variant="caption" tone="danger">
              {t('tooShort')}
            </Text>
          )}
          <DayRow
            day={day}
            earliest={earliest}
            today={today}
            onPick={searchOn}
            onPickLocked={(locked) => {
              wishForDay(locked);
              upgrade();
            }}
            onOpenCalendar={() => setPicker('date')}
          />
          <Button label={t('submit')} onPress={submit} />
        </View>
        {query === null ? <SearchGuide /> : <FoundFlights query={query} found={found} onUpgrade={upgrade} />}
        <RowGroup>
          <Row
            icon={TowerControl}
            title={t('airport.title')}
            detail={t('airport.detail')}
            onPress={() => setPicker('airport')}
          />
        </RowGroup>
      </SectionScroll>
      {picker === 'date' && (
        <DatePicker
          value={day}
          earliest={earliest}
          latest={today}
          onPick={searchOn}
          onUpgrade={tier === 'free' ? upgrade : undefined}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'airport' && (
        <AirportPicker
          title={t('airport.title')}
          onPick={({ icao }) => navigation.navigate('AirportActivity', { icao })}
          onClose={() => setPicker(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});
