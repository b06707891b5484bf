import { useTranslation } from 'react-i18next';
import { Text } from '../ui/Text';

/** Says that choosing nothing leaves nothing out. */
export function SelectionCount({ count }: { count: number }) {
  const { t } = useTranslation('filters');
  return (
    <Text variant="caption" tone="muted">
      {count === 0 ? t('all') : t('selected', { count })}
    </Text>
  );
}
