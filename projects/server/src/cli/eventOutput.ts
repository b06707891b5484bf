import type { FlightEvent } from '@oddtrack/shared';

const COLUMNS: Record<string, (event: FlightEvent) => string | null | undefined> = {
  'Time (UTC)': ({ eventTime }) => new Date(eventTime * 1000).toISOString().slice(0, 19).replace('T', ' '),
  Rule: ({ ruleId }) => ruleId,
  Address: ({ flight }) => flight?.icao24,
  Flight: ({ flight }) => flight?.callsign ?? flight?.aircraft.registration,
  Type: ({ flight }) => flight?.aircraft.typeCode,
  Airport: ({ airportIcao }) => airportIcao,
  Routine: ({ routineReason }) => routineReason?.replaceAll('_', ' '),
  Headline: ({ headline }) => headline,
};

export function tableLines(events: FlightEvent[]): string[] {
  if (events.length === 0) return [];
  const columns = Object.entries(COLUMNS).map(([title, cellOf]) => {
    const cells = [title, ...events.map((event) => cellOf(event) ?? '-')];
    const width = cells.reduce((widest, cell) => Math.max(widest, cell.length), 0);
    return cells.map((cell) => cell.padEnd(width));
  });
  return Array.from({ length: events.length + 1 }, (_, row) =>
    columns
      .map((cells) => cells[row])
      .join('  ')
      .trimEnd(),
  );
}

export function jsonLines(events: FlightEvent[]): string[] {
  return events.map((event) =>
    JSON.stringify({ icao24: event.flight?.icao24 ?? null, routine: event.routineReason !== null, ...event }),
  );
}
