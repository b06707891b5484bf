import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { settingsChanged, type SavedAirport } from '../../store/settings';
import { AirportPicker } from '../airport/AirportPicker';

export function HomeAirportPicker({ onPicked, onClose }: { onPicked?: () => void; onClose: () => void }) {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();

  function pick(homeAirport: SavedAirport) {
    dispatch(settingsChanged({ homeAirport }));
    onPicked?.();
  }

  return <AirportPicker title={t('home.title')} onPick={pick} onClose={onClose} />;
}
