import { mayBeListed, type ItemView, type Status } from '../../domain/itemView';
import { formatRoundMoney } from '../../domain/money';
import { t } from '../../i18n';
import type { Tone } from '../../theme/palette';
import type { PriceHint } from '../../types/product';

export const STATUS_TONES: Record<Status, Tone> = {
  fetching: 'muted',
  not_found: 'danger',
  draft: 'warning',
  ready: 'success',
  publishing: 'accent',
  published: 'accent',
  failed: 'danger',
};

export const nameOf = ({ values, item }: ItemView): string =>
  values.title.trim() || item.sku || item.code || t('item.untitled');

export const rangeOf = ({ lowCents, highCents, currency }: PriceHint) =>
  highCents - lowCents >= 100 &&
  `${formatRoundMoney(lowCents, currency)}–${formatRoundMoney(highCents, currency)}`;

export function deletionWarning(views: readonly ItemView[]): string {
  const gone = t('batches.deleteBody', { count: views.length });
  return views.some(({ item }) => mayBeListed(item)) ? `${gone} ${t('batches.staysLive')}` : gone;
}

/** What stands between an item and publishing, as a sentence. */
export function needsOf({ missing }: ItemView): string | null {
  const needs: string[] = missing.map((need) => t(`item.needs.${need}`));
  const last = needs.pop();
  return last
    ? t('item.toPublish', { list: needs.length ? t('item.and', { first: needs.join(', '), last }) : last })
    : null;
}
