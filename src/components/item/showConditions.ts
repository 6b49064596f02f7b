import { CONDITION_NAMES } from '../../domain/itemValues';
import { t } from '../../i18n';
import { conditionSchema, type Condition } from '../../types/records';
import { showChoices } from '../kit';

export function showConditions(chosen: Condition | null, onChoose: (condition: Condition) => unknown): void {
  showChoices(t('item.fields.condition'), {
    options: conditionSchema.options.map((id) => ({ id, name: CONDITION_NAMES[id] })),
    chosen,
    onChoose,
  });
}
