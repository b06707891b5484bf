import { KM_PER_NM, RADAR_RANGE_NM } from '@oddtrack/shared';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import type { Contact } from '../../lib/contacts';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { ContactRow } from './ContactRow';

/** Every row changes at each refresh, so few are kept beyond those in view. */
const SCREENS_KEPT = 5;

export function ContactList({ contacts, footer }: { contacts: Contact[]; footer: ReactElement }) {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const summary = t('count', {
    count: contacts.length,
    range: useWording().range(RADAR_RANGE_NM * KM_PER_NM),
  });
  return (
    <FlatList
      data={contacts}
      keyExtractor={({ flightId }) => flightId}
      renderItem={({ item }) => <ContactRow contact={item} />}
      windowSize={SCREENS_KEPT}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        contacts.length === 0 ? null : (
          <Text variant="label" tone="muted" style={styles.summary}>
            {t('nearestFirst', { summary })}
          </Text>
        )
      }
      ListEmptyComponent={<Notice icon={Radar} title={summary} body={t('empty')} />}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
    />
  );
}

function Hairline() {
  return <View style={useStyles().hairline} />;
}

const useStyles = themedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  summary: { paddingVertical: 6 },
  hairline: { height: 1, backgroundColor: colors.border },
}));
