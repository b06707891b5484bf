import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { CalendarDialog } from '../components/find/CalendarDialog';
import type { DatePickerProps } from '../components/find/datePickerProps';
import { Button } from '../components/ui/Button';
import { useColors } from '../theme/useTheme';

export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosCalendar {...props} />;
}

/** Opened once: the library's component would reopen on every render, and put the selection back. */
function AndroidDialog({ value, earliest, latest, onPick, onClose, onUpgrade }: DatePickerProps) {
  const { t } = useTranslation('find');
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      minimumDate: earliest,
      maximumDate: latest,
      neutralButton: onUpgrade && { label: t('calendar.upgrade') },
      onValueChange: (_event, day) => onPick(day),
      onNeutralButtonPress: onUpgrade,
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** Turning to another month changes the value too, so nothing is picked until Done. */
function IosCalendar({ value, earliest, latest, onPick, ...dialog }: DatePickerProps) {
  const { t } = useTranslation('find');
  const [draft, setDraft] = useState(value);
  return (
    <CalendarDialog {...dialog}>
      <DateTimePicker
        testID="calendar"
        display="inline"
        value={draft}
        minimumDate={earliest}
        maximumDate={endOfDay(latest)}
        accentColor={useColors().accent}
        onValueChange={(_event, day) => setDraft(day)}
        style={styles.calendar}
      />
      <Button label={t('calendar.done')} onPress={() => onPick(draft)} />
    </CalendarDialog>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
