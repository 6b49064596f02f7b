import { format } from 'date-fns/format';
import { useState } from 'react';
import { patch } from '../domain/changes';
import { safeFileName } from '../domain/export/photoNames';
import type { ExportPlan } from '../domain/export/plan';
import { t } from '../i18n';
import { PART_BYTES, writeExport, type ExportResult } from '../services/export/writeExport';
import type { Batch } from '../types/records';
import { useCommit } from './useCommit';
import { useSession } from './useSession';
import { useStop } from './useStop';
import { useTask } from './useTask';

/** Writes a plan's files and hands them to `deliver`. `progress` is null while nothing is being written. */
export function useExportRun(
  batch: Batch,
  deliver: (result: ExportResult, onShared: () => unknown) => Promise<void>,
) {
  const { files, photoFiles, preferences, stayAwake } = useSession();
  const commit = useCommit();
  const { newSignal, stop } = useStop();
  const [progress, setProgress] = useState<number | null>(null);

  const task = useTask(async (plan: ExportPlan) => {
    const now = Date.now();
    const name = [
      safeFileName(batch.name, 'batch'),
      preferences.getState().destination,
      format(now, 'yyyy-MM-dd'),
    ].join('-');
    const letSleep = stayAwake();
    setProgress(0);
    const result = await writeExport({
      plan,
      name,
      files,
      readPhoto: photoFiles.read,
      signal: newSignal(),
      onProgress: setProgress,
      partBytes: PART_BYTES,
    }).finally(() => {
      letSleep();
      setProgress(null);
    });
    // A phone does not say whether the share sheet was cancelled, so the mark can be undone.
    const marks = plan.rows
      .filter(({ view }) => !view.item.exportedAt)
      .map(({ view }) => patch('items', view.id, { exportedAt: now }));
    await deliver(result, () =>
      commit(
        [patch('batches', batch.id, { lastExportAt: now }), ...marks],
        t('exporting.marked', { count: plan.rows.length }),
      ),
    );
  });

  return { start: task.mutate, cancel: stop, progress };
}
