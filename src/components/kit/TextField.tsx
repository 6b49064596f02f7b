import { cutToFit, dropUnprintable } from '../../domain/text';
import { t } from '../../i18n';
import { DraftField, type ValueFieldProps } from './DraftField';

const NARROWEST_LINE = 30;

interface Props extends ValueFieldProps<string> {
  limit: number;
  counted?: boolean;
  /** One line of text that is shown whole, over as many lines as it needs. */
  wraps?: boolean;
}

/** Text past the limit stays on screen to be shortened, where `maxLength` would drop it unseen. */
export function TextField({ limit, counted, wraps, ...field }: Props) {
  const parse = (text: string) => ({
    value: cutToFit(dropUnprintable(wraps ? text.replace(/[\r\n]+/g, ' ') : text), limit),
    problem: text.length > limit ? t('common.tooLong', { length: text.length, limit }) : undefined,
  });
  return (
    <DraftField
      note={counted ? `${field.value.length}/${limit}` : undefined}
      {...(wraps && {
        multiline: true,
        blurOnSubmit: true,
        numberOfLines: 1 + Math.floor(field.value.length / NARROWEST_LINE),
      })}
      {...field}
      format={String}
      parse={parse}
    />
  );
}
