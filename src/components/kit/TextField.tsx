import { cutToFit, dropUnprintable } from '../../domain/text';
import { t } from '../../i18n';
import { DraftField, type ValueFieldProps } from './DraftField';

interface Props extends ValueFieldProps<string> {
  limit: number;
  counted?: boolean;
}

/** Text past the limit stays on screen to be shortened, where `maxLength` would drop it unseen. */
export function TextField({ limit, counted, ...field }: Props) {
  const parse = (text: string) => ({
    value: cutToFit(dropUnprintable(text), limit),
    problem: text.length > limit ? t('common.tooLong', { length: text.length, limit }) : undefined,
  });
  return (
    <DraftField
      note={counted ? `${field.value.length}/${limit}` : undefined}
      {...field}
      format={String}
      parse={parse}
    />
  );
}
