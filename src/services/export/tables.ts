import { chunk } from 'es-toolkit';
import writeXlsxFile, { type Cell as SheetCell } from 'write-excel-file/universal-single-thread';
import { csvBody, csvHead } from '../../domain/export/csv';
import type { Cell, Column, CsvDialect } from '../../domain/export/destination';
import { linesOf, type ExportPlan } from '../../domain/export/plan';

const ROWS_A_STEP = 200;

export interface Table {
  extension: 'csv' | 'xlsx';
  chunks: Uint8Array[];
}

/** Called between pieces of work with how many rows or photos were just done. It may pause, or throw to stop. */
export type Step = (count: number) => Promise<void>;

async function csvTables(
  { destination, rows }: ExportPlan,
  dialect: CsvDialect,
  step: Step,
): Promise<Table[]> {
  const encoder = new TextEncoder();
  const head = encoder.encode(csvHead(destination, dialect));
  const tables: Table[] = [];
  let size = 0;
  let room = new Uint8Array();
  for (const some of chunk(rows, ROWS_A_STEP)) {
    const text = csvBody(destination, dialect, some);
    // With room to spare, the text is read once, where `encode` reads it twice.
    if (room.length < text.length * 3) room = new Uint8Array(text.length * 4);
    const bytes = room.slice(0, encoder.encodeInto(text, room).written);
    if (!tables.length || size + bytes.length > (destination.maxBytes ?? Infinity)) {
      tables.push({ extension: 'csv', chunks: [head] });
      size = head.length;
    }
    tables.at(-1)!.chunks.push(bytes);
    size += bytes.length;
    await step(some.length);
  }
  return tables;
}

function sheetCell(cell: Cell, { kind }: Column): SheetCell {
  if (cell === null || cell === '') return null;
  if (kind === 'money') return { type: Number, value: Number(cell) / 100, format: '0.00' };
  return kind === 'count'
    ? { type: Number, value: Number(cell) }
    : { type: String, value: String(cell), format: '@' };
}

async function workbookTable({ destination, rows }: ExportPlan, step: Step): Promise<Table> {
  const { columns } = destination;
  const header = columns.map((column): SheetCell => ({
    type: String,
    value: column.header,
    fontWeight: 'bold',
  }));
  const lines = rows
    .flatMap((row) => linesOf(destination, row))
    .map((line) => line.map((cell, index) => sheetCell(cell, columns[index]!)));
  const layout = {
    sheet: 'Items',
    stickyRowsCount: 1,
    columns: columns.map(({ kind }) => ({ width: kind === 'text' ? 28 : 16 })),
  };
  const bytes = new Uint8Array(await writeXlsxFile([header, ...lines], layout).toArrayBuffer());
  await step(rows.length);
  return { extension: 'xlsx', chunks: [bytes] };
}

/** The destination's file, or several where it limits their size. */
export async function makeTables(plan: ExportPlan, step: Step): Promise<Table[]> {
  const { dialect } = plan.destination;
  return dialect ? csvTables(plan, dialect, step) : [await workbookTable(plan, step)];
}
