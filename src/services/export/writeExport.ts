import { delay } from 'es-toolkit';
import { Zip, ZipPassThrough } from 'fflate';
import type { ExportPlan } from '../../domain/export/plan';
import type { PhotoRef } from '../../domain/photos';
import { failAs, Fault } from '../../types/fault';
import type { Files, FileSink } from '../device/files';
import { makeTables, type Step } from './tables';

export const PART_BYTES = 250_000_000;
const LONGEST_BLOCK_MS = 30;

const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

export interface ExportTask {
  plan: ExportPlan;
  /** Without an extension. */
  name: string;
  files: Pick<Files, 'createExport' | 'clearExports'>;
  readPhoto(photo: PhotoRef): Promise<Uint8Array>;
  signal: AbortSignal;
  onProgress(share: number): void;
  partBytes: number;
}

export interface ExportResult {
  files: { name: string; mimeType: string }[];
  /** The names of photos that could be read neither from this phone nor from the media store. */
  missingPhotos: string[];
}

async function write({
  plan,
  name,
  files,
  readPhoto,
  signal,
  onProgress,
  partBytes,
}: ExportTask): Promise<ExportResult> {
  const result: ExportResult = { files: [], missingPhotos: [] };
  const photoCount = plan.rows.reduce((sum, row) => sum + row.photoFiles.length, 0);
  let done = 0;
  let pausedAt = Date.now();
  const step: Step = async (count) => {
    done += count;
    if (Date.now() - pausedAt >= LONGEST_BLOCK_MS) {
      onProgress(done / (plan.rows.length + photoCount));
      await delay(0);
      pausedAt = Date.now();
    }
    if (signal.aborted) throw new Fault('cancelled');
  };

  const nameOf = (extension: keyof typeof MIME_TYPES, index: number) =>
    `${name}${index ? `-part${index + 1}` : ''}.${extension}`;
  let sink: FileSink | undefined;
  function open(extension: keyof typeof MIME_TYPES): FileSink {
    sink?.close();
    const file = { name: nameOf(extension, result.files.length), mimeType: MIME_TYPES[extension] };
    result.files.push(file);
    return (sink = files.createExport(file.name));
  }

  // JPEGs do not compress, so entries are stored, and each leaves memory as soon as it is written.
  let zip: Zip | undefined;
  let zipBytes = 0;
  function addToZip(entryName: string, chunks: Uint8Array[]): void {
    const entry = new ZipPassThrough(entryName);
    zip!.add(entry);
    chunks.forEach((bytes, index) => entry.push(bytes, index === chunks.length - 1));
  }
  function nextPart(): void {
    zip?.end();
    const part = open('zip');
    zipBytes = 0;
    zip = new Zip((error, bytes) => {
      if (error) throw error;
      part.write(bytes);
      zipBytes += bytes.length;
    });
  }

  try {
    const tables = await makeTables(plan, step);
    if (!plan.withPhotos) {
      for (const { extension, chunks } of tables) {
        const file = open(extension);
        chunks.forEach((bytes) => file.write(bytes));
      }
      return result;
    }

    nextPart();
    tables.forEach(({ extension, chunks }, index) => addToZip(nameOf(extension, index), chunks));
    for (const { view, photoFiles } of plan.rows) {
      // An item's photos stay together in one part.
      if (photoFiles.length && zipBytes >= partBytes) nextPart();
      for (const [index, photoName] of photoFiles.entries()) {
        const bytes = await readPhoto(view.photos[index]!).catch(() => null);
        if (bytes) addToZip(photoName, [bytes]);
        else result.missingPhotos.push(photoName);
        await step(1);
      }
    }
    zip!.end();
    return result;
  } finally {
    sink?.close();
  }
}

/** Writes an export in short steps. One that fails or is cancelled leaves no file behind. */
export async function writeExport(task: ExportTask): Promise<ExportResult> {
  await task.files.clearExports();
  return write(task).catch(async (error: unknown) => {
    await task.files.clearExports();
    return failAs('storage_full')(error);
  });
}
