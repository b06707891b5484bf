const TIME: Intl.DateTimeFormatOptions = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const DAY: Intl.DateTimeFormatOptions = { weekday: 'short', day: 'numeric', month: 'short' };

/** Tells the time at an airport. A phone too old to know its zone tells UTC, and `zone` says so. */
export function airportClock(timeZone: string) {
  try {
    return clockIn(timeZone, 'local');
  } catch {
    return clockIn('UTC', 'utc');
  }
}

export type AirportClock = ReturnType<typeof airportClock>;

function clockIn(timeZone: string, zone: 'local' | 'utc') {
  const teller = (parts: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat('en-GB', { ...parts, timeZone });
    return (epochS: number) => format.format(epochS * 1000);
  };
  return { zone, time: teller(TIME), day: teller(DAY) };
}
