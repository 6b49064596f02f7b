import { renderTitle, splitTokens, type TitleValues } from '../../domain/titlePattern';
import { t } from '../../i18n';
import { LIMITS } from '../../types/limits';
import { Card, Row, Text } from '../kit';

interface Props {
  template: string;
  /** Without an item's values, an example is shown. */
  values?: TitleValues;
}

export function TitlePreview({ template, values }: Props) {
  const { text, unknownTokens } = renderTitle(
    template,
    values ?? t('titles.example', { returnObjects: true }),
  );
  const unknown = unknownTokens.map((name) => `{${name}}`);
  return (
    <Card>
      <Row>
        <Text grow kind="label">
          {t(values ? 'titles.preview' : 'titles.examplePreview')}
        </Text>
        <Text kind="code">{`${text.length}/${LIMITS.title}`}</Text>
      </Row>
      <Text kind="heading" testID="title-preview">
        {splitTokens(text).map((part, index) => (
          <Text key={index} kind="heading" tone={unknown.includes(part) ? 'danger' : 'ink'}>
            {part}
          </Text>
        ))}
      </Text>
      {unknown.length > 0 && (
        <Text kind="small" tone="danger">
          {t('titles.unknown', { count: unknown.length, list: unknown.join(' ') })}
        </Text>
      )}
    </Card>
  );
}
