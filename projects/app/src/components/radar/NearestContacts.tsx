import { useTranslation } from 'react-i18next';
import type { Contact } from '../../lib/contacts';
import { RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ContactRow } from './ContactRow';

const NEAREST_COUNT = 3;

/** What deserves a line under the scope: any emergency code, then the nearest few. */
export function NearestContacts({ contacts }: { contacts: Contact[] }) {
  const { t } = useTranslation('radar');
  if (contacts.length === 0) return <Text tone="muted">{t('empty')}</Text>;
  return (
    <>
      <Group title={t('emergency')} contacts={contacts.filter(({ emergency }) => emergency)} />
      <Group title={t('nearest')} contacts={contacts.slice(0, NEAREST_COUNT)} />
    </>
  );
}

function Group({ title, contacts }: { title: string; contacts: Contact[] }) {
  if (contacts.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {contacts.map((contact) => (
          <ContactRow key={contact.flightId} contact={contact} />
        ))}
      </RowGroup>
    </Section>
  );
}
