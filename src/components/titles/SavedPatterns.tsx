import { create, patch, remove } from '../../domain/changes';
import { cutToFit, squeeze } from '../../domain/text';
import { BUILT_IN_TEMPLATE } from '../../domain/titlePattern';
import { useCatalog, useDefaults } from '../../hooks/useCatalog';
import { useCommit } from '../../hooks/useCommit';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { LIMITS } from '../../types/limits';
import { SETTINGS_ID } from '../../types/records';
import { Badge, Button, Card, IconButton, ListRow, Row, showMenu, showTextPrompt, Text } from '../kit';

interface Props {
  template: string;
  whyNot: string | false;
  onPick(template: string): void;
}

const makeDefault = (defaultPatternId: string | null) =>
  create('settings', SETTINGS_ID, { defaultPatternId });

export function SavedPatterns({ template, whyNot, onPick }: Props) {
  const { newId } = useSession();
  const commit = useCommit();
  const { patternId } = useDefaults();
  const patterns = [
    { id: null, name: t('titles.builtIn'), template: BUILT_IN_TEMPLATE },
    ...useCatalog((catalog) => catalog.all('titlePatterns')),
  ];
  const askName = (initial: string, onSubmit: (name: string) => unknown) =>
    showTextPrompt(t('titles.nameIt'), { label: t('common.name'), initial, onSubmit });

  function saveAsDefault() {
    const saved = patterns.find((pattern) => pattern.template === template);
    const id = newId();
    const name = cutToFit(squeeze(template.replace(/[{}]/g, '')), LIMITS.label) || t('titles.default');
    return commit(
      saved ? [makeDefault(saved.id)] : [create('titlePatterns', id, { name, template }), makeDefault(id)],
    );
  }

  const openMenu = (id: string, name: string) =>
    showMenu(name, [
      { icon: 'star-outline', label: t('titles.makeDefault'), onPress: () => commit([makeDefault(id)]) },
      {
        icon: 'pencil-outline',
        label: t('common.rename'),
        onPress: () => askName(name, (text) => commit([patch('titlePatterns', id, { name: text })])),
      },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        danger: true,
        onPress: () => commit([remove('titlePatterns', id)], t('common.deleted', { name })),
      },
    ]);

  return (
    <>
      <Row wrap>
        <Button
          submits
          icon="star-outline"
          label={t('titles.saveDefault')}
          whyNot={whyNot}
          onPress={saveAsDefault}
        />
        <Button
          submits
          icon="bookmark-outline"
          label={t('titles.saveNamed')}
          whyNot={whyNot}
          onPress={() =>
            askName('', (name) => commit([create('titlePatterns', newId(), { name, template })]))
          }
        />
      </Row>
      <Text kind="label">{t('titles.saved')}</Text>
      <Card rows>
        {patterns.map(({ id, name, template: text }) => (
          <Row key={id} gap="none">
            <ListRow
              grow
              label={name}
              detail={text}
              end={id === patternId && <Badge tone="success" label={t('titles.default')} />}
              onPress={() => onPick(text)}
            />
            {id && (
              <IconButton
                bare
                icon="ellipsis-vertical"
                label={t('common.moreFor', { name })}
                onPress={() => openMenu(id, name)}
              />
            )}
          </Row>
        ))}
      </Card>
    </>
  );
}
