import { localUseOf } from './barcode';
import { CONDITION_NAMES } from './itemValues';
import type { ItemView } from './itemView';

/** A shop's own code, or one that found the wrong product, would mislead buyers. */
export function productCodeOf({ item: { code }, lookup }: ItemView): string | null {
  return code && lookup !== 'rejected' && !localUseOf(code) ? code : null;
}

export const conditionLineOf = ({ item }: ItemView) => `Condition: ${CONDITION_NAMES[item.condition]}`;
