/** Keeps a statement on the widest table well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
    batches.push(rows.slice(index, index + ROWS_PER_STATEMENT));
  }
  return batches;
}
