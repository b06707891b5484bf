import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useCloseOnLeave } from '../../hooks/useCloseOnLeave';
import { airportChoices } from '../../lib/airportChoices';
import { useStored } from '../../store';
import { savedAirportSchema, type SavedAirport } from '../../store/settings';
import { GUTTER } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { AirportOption } from './AirportOption';

interface Props {
  title: string;
  onPick: (airport: SavedAirport) => void;
  /** Called after a pick too. */
  onClose: () => void;
}

/** Searches the bundled airport list. It is open while it is mounted. */
export function AirportPicker({ title, onPick, onClose }: Props) {
  const { t } = useTranslation(['airport', 'common']);
  const homeIcao = useStored((state) => state.settings.homeAirport?.icao);
  const [text, setText] = useState('');
  const searchedText = useDeferredValue(text);
  const groups = useMemo(() => airportChoices(searchedText, homeIcao), [searchedText, homeIcao]);
  const list = useRef<ScrollView>(null);
  useCloseOnLeave(onClose);

  function search(typed: string) {
    setText(typed);
    list.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Modal
      aria-label={title}
      presentationStyle="pageSheet"
      allowSwipeDismissal
      animationType={useReducedMotion() ? 'none' : 'slide'}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <Screen
          kind="sheet"
          title={title}
          actions={<IconButton icon={X} label={t('common:close')} onPress={onClose} />}
        >
          <View style={styles.field}>
            <SearchField
              autoFocus
              autoCapitalize="none"
              label={t('picker.field')}
              value={text}
              onChangeText={search}
            />
          </View>
          <ScrollView
            ref={list}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            onScrollBeginDrag={() => Keyboard.dismiss()}
            contentContainerStyle={styles.list}
          >
            {groups.map(({ key, airports }) => (
              <View key={key}>
                <Text role="heading" variant="label" tone="muted" style={styles.group}>
                  {t(`picker.group.${key}`)}
                </Text>
                {airports.map((airport) => (
                  <AirportOption
                    key={airport.icao}
                    airport={airport}
                    onPress={() => {
                      onPick(savedAirportSchema.parse(airport));
                      onClose();
                    }}
                  />
                ))}
              </View>
            ))}
            {groups.length === 0 && (
              <Notice icon={MapPinOff} title={t('picker.none.title')} body={t('picker.none.body')} />
            )}
          </ScrollView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  group: { paddingTop: 16, paddingBottom: 4 },
});
