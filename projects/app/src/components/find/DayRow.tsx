import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { shiftDay } from '../../lib/findDays';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../ui/IconButton';
import { DayTile } from './DayTile';

const DAYS_SHOWN = 8;

interface Props {
  day: Date;
  earliest: Date;
  today: Date;
  onPick: (day: Date) => void;
  onPickLocked: (day: Date) => void;
  onOpenCalendar: () => void;
}

const inWords = (day: Date) => format(day, 'EEEE d MMMM');

/** The last week, a tap each, beside the way to the calendar. */
export function DayRow({ day: picked, earliest, today, onPick, onPickLocked, onOpenCalendar }: Props) {
  const { t } = useTranslation('find');
  const styles = useStyles();
  const days = Array.from({ length: DAYS_SHOWN }, (_, daysAgo) => shiftDay(today, -daysAgo));

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('day.label')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.days}
      >
        {days.map((day, daysAgo) => {
          const locked = day < earliest;
          const selected = isSameDay(day, picked);
          const name = daysAgo === 0 ? t('day.today') : inWords(day);
          return (
            <DayTile
              key={daysAgo}
              role="radio"
              aria-checked={selected}
              aria-label={locked ? t('day.locked', { day: name }) : name}
              haptic={!locked}
              day={day}
              isToday={daysAgo === 0}
              state={locked ? 'locked' : selected ? 'selected' : 'open'}
              onPress={() => (locked ? onPickLocked : onPick)(day)}
            />
          );
        })}
      </ScrollView>
      <View style={styles.calendar}>
        {days.some((day) => isSameDay(day, picked)) ? (
          <IconButton icon={CalendarDays} label={t('calendar.open')} onPress={onOpenCalendar} />
        ) : (
          <DayTile
            aria-label={t('calendar.openPicked', { day: inWords(picked) })}
            day={picked}
            state="selected"
            onPress={onOpenCalendar}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', marginLeft: -GUTTER },
  days: { gap: 6, paddingLeft: GUTTER, paddingRight: 8 },
  calendar: { justifyContent: 'center', paddingLeft: 8, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
