import { differenceInDays } from 'date-fns/differenceInDays';
import { format } from 'date-fns/format';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { reasonOf } from '../types/fault';
import { t } from '.';

export const dateOf = (time: number) => format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');

export function ago(time: number): string {
  if (Date.now() - time < 60_000) return t('common.justNow');
  return differenceInDays(Date.now(), time) < 7
    ? formatDistanceToNowStrict(time, { addSuffix: true })
    : dateOf(time);
}

export const dotted = (...parts: (string | false | 0 | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export const explain = (error: unknown) => t(`faults.${reasonOf(error)}`);
