import type { Batch } from '../types/records';
import { needsPrice, type ItemView, type Status } from './itemView';
import type { PhotoRef } from './photos';

export interface BatchSummary {
  id: string;
  name: string;
  count: number;
  changedAt: number;
  exportedAt: number | null;
  statuses: Partial<Record<Status, number>>;
  unpriced: number;
  /** Price times quantity in cents, by currency. */
  totals: Record<string, number>;
  covers: PhotoRef[];
}

const COVERS = 5;

export function summarise(batch: Batch, views: readonly ItemView[]): BatchSummary {
  const summary: BatchSummary = {
    id: batch.id,
    name: batch.name,
    count: views.length,
    changedAt: batch.updatedAt,
    exportedAt: batch.lastExportAt,
    statuses: {},
    unpriced: views.filter(needsPrice).length,
    totals: {},
    covers: [],
  };
  for (const { item, status, photos } of views) {
    summary.statuses[status] = (summary.statuses[status] ?? 0) + 1;
    summary.changedAt = Math.max(
      summary.changedAt,
      item.updatedAt,
      ...photos.map((photo) => photo.createdAt),
    );
    if (item.priceCents)
      summary.totals[item.currency] = (summary.totals[item.currency] ?? 0) + item.priceCents * item.quantity;
    const [cover] = photos;
    if (cover && summary.covers.length < COVERS)
      summary.covers.push({ id: cover.id, key: cover.key, remoteKey: cover.remoteKey });
  }
  return summary;
}
