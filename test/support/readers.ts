// Readers other than the libraries that wrote the files.
import { buffer } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';
import { fromBuffer } from 'yauzl-promise';

export const readCsv = (bytes, options = {}) =>
  parse(Buffer.from(bytes), { bom: true, columns: true, ...options });
export const readEbayCsv = (bytes, options = {}) => readCsv(bytes, { from_line: 5, ...options });

export async function readSheet(bytes) {
  const [header, ...rows] = (await new Workbook().xlsx.load(bytes)).worksheets[0].getSheetValues().slice(1);
  return rows.map((cells) => Object.fromEntries(header.flatMap((name, index) => [[name, cells[index]]])));
}

export async function readZip(bytes) {
  const files = {};
  for await (const entry of await fromBuffer(Buffer.from(bytes)))
    files[entry.filename] = await buffer(await entry.openReadStream());
  return files;
}
