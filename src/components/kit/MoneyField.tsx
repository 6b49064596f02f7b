import { parseAmount, plainAmount } from '../../domain/money';
import { t } from '../../i18n';
import { DraftField, type ValueFieldProps } from './DraftField';

interface Props extends ValueFieldProps<number | null> {
  currency: string;
}

export function MoneyField({ currency, ...field }: Props) {
  function parse(text: string) {
    const amount = parseAmount(text, currency);
    return amount.ok
      ? { value: amount.cents }
      : { problem: t(`amountProblems.${amount.reason}`, { currency }) };
  }
  return (
    <DraftField
      inputMode="decimal"
      note={currency}
      selectTextOnFocus
      {...field}
      format={(cents) => (cents === null ? '' : plainAmount(cents))}
      parse={parse}
    />
  );
}
