import Papa from 'papaparse';
import { plainAmount } from '../money';
import { FORMULA_START } from './checks';
import type { Cell, CsvDialect, Destination, Row } from './destination';
import { linesOf } from './plan';

/** The cells of these items as they are written, before any quoting. */
export function cellsOf(destination: Destination, rows: readonly Row[]): Cell[][] {
  const lines: Cell[][] = [];
  for (const row of rows) lines.push(...linesOf(destination, row));
  destination.columns.forEach(({ kind }, index) => {
    for (const line of lines) {
      const cell = line[index]!;
      if (cell === '') line[index] = null;
      else if (kind === 'money' && cell !== null)
        line[index] = plainAmount(Number(cell), destination.dialect?.point);
    }
  });
  return lines;
}

function unparse(
  lines: Cell[][],
  { delimiter, newline, forSpreadsheets }: CsvDialect,
  quotes: boolean | boolean[],
): string {
  return (
    Papa.unparse(lines, { delimiter, newline, quotes, escapeFormulae: forSpreadsheets && FORMULA_START }) +
    newline
  );
}

export function csvHead({ preamble = [], columns }: Destination, dialect: CsvDialect): string {
  const header = unparse([columns.map((column) => column.header)], dialect, false);
  return (dialect.forSpreadsheets ? '\ufeff' : '') + [...preamble, header].join(dialect.newline);
}

export function csvBody(destination: Destination, dialect: CsvDialect, rows: readonly Row[]): string {
  return unparse(
    cellsOf(destination, rows),
    dialect,
    dialect.forSpreadsheets && destination.columns.map(({ kind }) => kind === 'text'),
  );
}
