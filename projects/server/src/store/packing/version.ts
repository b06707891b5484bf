/** Every binary format is stored with its version, so that a later release can tell the old from the new. */
export function requireVersion(known: number, stored: number | undefined): void {
  if (stored !== known)
    throw new Error(`Stored data has format ${stored}, and this release reads format ${known}.`);
}
