import { CalendarDialog } from '@oddtrack/app/src/components/find/CalendarDialog';
import type { DatePickerProps } from '@oddtrack/app/src/components/find/datePickerProps';
import { IconButton } from '@oddtrack/app/src/components/ui/IconButton';
import { Tappable } from '@oddtrack/app/src/components/ui/Tappable';
import { Text } from '@oddtrack/app/src/components/ui/Text';
import { RADIUS } from '@oddtrack/app/src/theme/metrics';
import { themedStyles } from '@oddtrack/app/src/theme/useTheme';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const DAYS_A_WEEK = 7;

/** The phone's date picker has no browser version. */
export function BrowserDatePicker({ value, earliest, latest, onPick, ...dialog }: DatePickerProps) {
  const { t } = useTranslation('find');
  const styles = useStyles();
  const [month, setMonth] = useState(startOfMonth(value));
  const days = eachDayOfInterval({ start: startOfISOWeek(month), end: endOfMonth(month) });

  return (
    <CalendarDialog {...dialog}>
      <View style={styles.monthLine}>
        <Text variant="headline" aria-live="polite" style={styles.month}>
          {format(month, 'MMMM y')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.earlierMonth')}
          disabled={isSameMonth(month, earliest)}
          onPress={() => setMonth(addMonths(month, -1))}
          style={styles.turn}
        />
        <IconButton
          icon={ChevronRight}
          label={t('calendar.laterMonth')}
          disabled={isSameMonth(month, latest)}
          onPress={() => setMonth(addMonths(month, 1))}
          style={styles.turn}
        />
      </View>
      <View role="radiogroup" aria-label={t('day.label')} style={styles.grid}>
        {days.slice(0, DAYS_A_WEEK).map((day) => (
          <Text
            key={day.getDay()}
            aria-hidden
            variant="badge"
            tone="muted"
            style={[styles.cell, styles.weekday]}
          >
            {format(day, 'EEE')}
          </Text>
        ))}
        {days.map((day) => {
          const selected = isSameDay(day, value);
          const open = day >= earliest && day <= latest;
          return (
            <View key={day.getTime()} style={styles.cell}>
              {isSameMonth(day, month) && (
                <Tappable
                  role="radio"
                  aria-label={format(day, 'EEEE d MMMM')}
                  aria-checked={selected}
                  disabled={!open}
                  onPress={() => onPick(day)}
                  style={[styles.day, open && styles.open, selected && styles.selected]}
                >
                  <Text variant="label" tone={selected ? 'onAccent' : open ? 'text' : 'muted'}>
                    {day.getDate()}
                  </Text>
                </Tappable>
              )}
            </View>
          );
        })}
      </View>
    </CalendarDialog>
  );
}

const useStyles = themedStyles((colors) => ({
  monthLine: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  month: { flex: 1 },
  turn: { borderWidth: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / DAYS_A_WEEK}%` },
  weekday: { textAlign: 'center', paddingBottom: 6 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: colors.card,
  },
  open: { backgroundColor: colors.well },
  selected: { backgroundColor: colors.accent },
}));
