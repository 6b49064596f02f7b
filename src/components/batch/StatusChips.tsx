import { memo } from 'react';
import { filterItems, type Filter } from '../../domain/itemQuery';
import { STATUSES, type ItemView } from '../../domain/itemView';
import { t } from '../../i18n';
import { STATUS_TONES } from '../item/itemWords';
import { Chip, ChipRow } from '../kit';

const TONES = { ...STATUS_TONES, all: 'ink', no_photo: 'muted', no_price: 'muted' } as const;

interface Props {
  views: readonly ItemView[];
  filter: Filter;
  onChange(filter: Filter): void;
}

export const StatusChips = memo(function StatusChips({ views, filter, onChange }: Props) {
  return (
    <ChipRow>
      {(['all', ...STATUSES, 'no_photo', 'no_price'] as const).map((name) => {
        const count = filterItems(views, name).length;
        if (!count && name !== filter) return null;
        return (
          <Chip
            key={name}
            label={`${t(`status.${name}`)} ${count}`}
            tone={TONES[name]}
            chosen={name === filter}
            onPress={() => onChange(name)}
          />
        );
      })}
    </ChipRow>
  );
});
