import type { ItemView } from '../../domain/itemView';
import { useItemEdit } from '../../hooks/useItemEdit';
import { t } from '../../i18n';
import { LIMITS } from '../../types/limits';
import { TextField } from '../kit';

const short = { limit: LIMITS.attribute };
const FIELDS = {
  title: { limit: LIMITS.title, counted: true, wraps: true },
  description: { limit: LIMITS.description, counted: true, multiline: true },
  notes: { limit: LIMITS.notes, multiline: true },
  name: { limit: LIMITS.name, wraps: true },
  sku: { limit: LIMITS.sku, autoCorrect: false },
  location: { limit: LIMITS.label },
  consignor: { limit: LIMITS.label },
  brand: short,
  model: short,
  size: short,
  color: short,
};

interface Props {
  view: ItemView;
  field: keyof typeof FIELDS;
  grow?: boolean;
  autoFocus?: boolean;
  error?: string;
}

/** One of an item's text fields, stored as it is typed. */
export function ItemText({ view, field, ...props }: Props) {
  const set = useItemEdit(view.id);
  const value = { ...view.item, ...view.values }[field] ?? '';
  return (
    <TextField
      {...FIELDS[field]}
      {...props}
      label={t(`item.fields.${field}`)}
      value={value}
      onChange={(text) => set({ [field]: text })}
    />
  );
}
