import type { Flight, SourceCredit, TrackPoint } from '@oddtrack/shared';
import { countryName } from '@oddtrack/shared/reference/countries';
import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';
import { useWording } from '../../hooks/useWording';
import { typeOf } from '../../lib/flightNames';
import { wholeStretch } from '../../lib/replay/stretch';
import { sourceName } from '../../lib/sourceCredit';
import { Row, RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { FigureRow } from './FigureRow';

export function AircraftParticulars({ flight: { aircraft, flightNumber, callsign } }: { flight: Flight }) {
  const { t } = useTranslation('flight');
  const rows = [
    ['type', typeOf(aircraft)],
    ['operator', aircraft.operator],
    ['flightNumber', flightNumber],
    ['callsign', callsign],
    ['registration', aircraft.registration],
    ['registry', aircraft.countryOfRegistry && countryName(aircraft.countryOfRegistry)],
    ['address', aircraft.icao24.toUpperCase()],
  ] as const;

  return (
    <Section title={t('details.aircraft')}>
      <RowGroup>
        {rows.map(([name, value]) =>
          value ? <FigureRow key={name} label={t(`details.${name}`)} value={value} /> : null,
        )}
      </RowGroup>
    </Section>
  );
}

export function TrackParticulars({ track, sources }: { track: TrackPoint[]; sources: SourceCredit[] }) {
  const { t } = useTranslation('flight');
  const wording = useWording();
  const { startS, endS } = wholeStretch(track);

  return (
    <Section title={t('details.track')}>
      <RowGroup>
        <FigureRow label={t('details.duration')} value={wording.duration(endS - startS)} />
        <FigureRow
          testID="track-points"
          label={t('details.positions')}
          value={wording.number(track.length)}
        />
        {sources.map(({ url, ...source }) => (
          <Row
            key={source.name}
            role="link"
            title={sourceName(source)}
            detail={t('details.source')}
            onPress={url ? () => void openBrowserAsync(url) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
