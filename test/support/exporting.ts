import { STANDARD_LAYOUT } from '../../src/domain/export/fields';
import { planExport } from '../../src/domain/export/plan';
import { PART_BYTES, writeExport } from '../../src/services/export/writeExport';
import { createFakeServices } from './fakePhone';

/** Runs a whole export into memory, with a media store that gives https links. */
export async function exportTo(destination, views, options = {}, task = {}) {
  const { files, mediaStore } = createFakeServices();
  const plan = planExport(views, destination, {
    site: 'US',
    layout: STANDARD_LAYOUT,
    categoryId: null,
    photoLinks: true,
    withPhotos: false,
    urlFor: mediaStore.urlFor,
    ...options,
  });
  const readPhoto = async ({ key }) => Buffer.from(key);
  const result = await writeExport({
    plan,
    name: 'shelf',
    files,
    readPhoto,
    signal: new AbortController().signal,
    onProgress() {},
    partBytes: PART_BYTES,
    ...task,
  });
  const parts = [...files.exports.values()];
  const findings = Object.fromEntries(
    plan.findings.map(({ kind, effect, itemIds }) => [
      kind,
      `${effect} ${itemIds.map((id) => views.findIndex((view) => view.id === id)).sort()}`,
    ]),
  );
  return { ...result, findings, parts, bytes: parts[0] };
}
