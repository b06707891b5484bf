/** Reference data is kept as rows of text with `|` between the cells, which cost nothing until they are read. */
export const cellsOf = (row: string) => row.split('|');

/** The rows of a table written in a template string. */
export const rowsOf = (table: string) =>
  table
    .trim()
    .split(/\s*\n\s*/)
    .map(cellsOf);

export function indexByFirstCell(rows: readonly string[]): ReadonlyMap<string, string> {
  return new Map(rows.map((row) => [row.slice(0, row.indexOf('|')), row]));
}
