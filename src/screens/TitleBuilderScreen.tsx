import { useRef, useState } from 'react';
import { SavedPatterns } from '../components/titles/SavedPatterns';
import { TitlePreview } from '../components/titles/TitlePreview';
import { Button, Chip, Notice, Row, Screen, TextField } from '../components/kit';
import { applyPattern } from '../domain/bulkEdits';
import { titleValuesOf } from '../domain/itemValues';
import { insertToken, TITLE_TOKENS } from '../domain/titlePattern';
import { useDefaults } from '../hooks/useCatalog';
import { useCommit } from '../hooks/useCommit';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { LIMITS } from '../types/limits';
import type { ScreenProps } from '../types/routes';

export function TitleBuilderScreen({ navigation, route }: ScreenProps<'TitleBuilder'>) {
  const views = useSession().catalog.items(route.params.itemIds);
  const defaults = useDefaults();
  const commit = useCommit();
  const named = views.filter(({ values }) => values.name.trim());
  const shown = named[0] ?? views[0];
  const [template, setTemplate] = useState(shown?.item.titleTemplate ?? defaults.template);
  const afterCaret = useRef(0);
  const whyNot = !template.trim() && t('common.required', { label: t('titles.pattern') });

  function apply() {
    void commit(applyPattern(views, template), t('titles.applied'));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('titles.title')}
      dock={
        shown && (
          <Button
            submits
            kind="primary"
            label={t('titles.apply', { count: views.length })}
            whyNot={whyNot}
            onPress={apply}
          />
        )
      }
    >
      <TitlePreview template={template} values={shown && titleValuesOf(shown.item, shown.values)} />
      <TextField
        label={t('titles.pattern')}
        limit={LIMITS.template}
        autoCapitalize="none"
        autoCorrect={false}
        value={template}
        onChange={setTemplate}
        onSelectionChange={({ nativeEvent }) =>
          (afterCaret.current = Math.max(0, template.length - nativeEvent.selection.end))
        }
      />
      <Row wrap style={{ rowGap: 0 }}>
        {TITLE_TOKENS.map((token) => (
          <Chip
            key={token}
            tone="success"
            label={`{${token}}`}
            onPress={() => setTemplate(insertToken(template, template.length - afterCaret.current, token))}
          />
        ))}
      </Row>
      {views.length > 1 && named.length < views.length && (
        <Notice text={t('titles.unnamed', { count: views.length - named.length })} />
      )}
      <SavedPatterns template={template} whyNot={whyNot} onPick={setTemplate} />
    </Screen>
  );
}
