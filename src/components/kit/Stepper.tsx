import { clamp } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { DraftField, type ValueFieldProps } from './DraftField';
import { IconButton } from './IconButton';

interface Props extends ValueFieldProps<number> {
  max: number;
  step?: number;
  /** Takes the buttons' values, where they are stored differently from typed ones. */
  onStep?(value: number): unknown;
}

export function Stepper({ max, step = 1, onStep, ...field }: Props) {
  const label = field.label.toLowerCase();
  const move = (by: number) => (onStep ?? field.onChange)(clamp(field.value + by, 1, max));
  function parse(text: string) {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
    return value >= 1 && value <= max ? { value } : { problem: t('common.wholeNumber', { min: 1, max }) };
  }
  return (
    <DraftField
      {...field}
      inputMode="numeric"
      selectTextOnFocus
      format={String}
      parse={parse}
      style={styles.number}
      before={
        <IconButton bare icon="remove" label={t('common.less', { label })} onPress={() => move(-step)} />
      }
      after={<IconButton bare icon="add" label={t('common.more', { label })} onPress={() => move(step)} />}
    />
  );
}

const styles = StyleSheet.create({ number: { textAlign: 'center', paddingHorizontal: 0 } });
