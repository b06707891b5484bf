/** An IATA airline code (two characters, not both digits), up to four digits, and perhaps a suffix. */
const FLIGHT_NUMBER = /^([A-Z][A-Z0-9]|\d[A-Z])0*(\d{1,4}[A-Z]?)$/;
/** Registrations written without a hyphen, which have the same shape. */
const UNHYPHENATED_REGISTRATION = /^(N\d{2,5}[A-Z]?|HL\d{4}|JA\d{3}[A-Z])$/i;

/** A callsign, flight number or registration as people type it, cut down to capitals and digits. */
export function compactCode(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

export function parseFlightNumber(query: string): { iata: string; number: string } | null {
  const [, iata, number] = FLIGHT_NUMBER.exec(compactCode(query)) ?? [];
  return iata && number ? { iata, number } : null;
}

/** Whether a query reads as a flight's number (`BA123`, `BAW123`) rather than as an aircraft. */
export function looksLikeFlightNumber(query: string): boolean {
  const typed = query.trim();
  if (UNHYPHENATED_REGISTRATION.test(typed) || /^[A-Z]-/i.test(typed)) return false;
  return parseFlightNumber(typed) !== null || /^[A-Z]{3}\d{1,4}$/.test(compactCode(typed));
}
