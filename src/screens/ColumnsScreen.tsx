import { pick } from 'es-toolkit';
import { useColumnChoices } from '../components/export/useColumnChoices';
import {
  Button,
  Chip,
  ChipRow,
  IconButton,
  Row,
  Screen,
  Segmented,
  showChoices,
  showTextPrompt,
  TextField,
} from '../components/kit';
import { create, remove } from '../domain/changes';
import { FIELDS } from '../domain/export/fields';
import { movedTo } from '../domain/photos';
import { useCommit } from '../hooks/useCommit';
import { useLayout } from '../hooks/useExportPlan';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { exportFieldSchema, type Layout } from '../types/export';
import { LIMITS } from '../types/limits';
import type { ScreenProps } from '../types/routes';

export function ColumnsScreen({ navigation }: ScreenProps<'Columns'>) {
  const { newId } = useSession();
  const commit = useCommit();
  const [layout, setLayout] = useLayout();
  const { choices, current } = useColumnChoices(layout);
  const { columns } = layout;
  const setColumns = (next: Layout['columns']) => setLayout({ ...layout, columns: next });
  const unused = exportFieldSchema.options.filter((name) => !columns.some(({ field }) => field === name));

  const addColumn = () =>
    showChoices(t('columns.add'), {
      options: unused.map((id) => ({ id, name: FIELDS[id].header })),
      onChoose: (field) => setColumns([...columns, { field, header: FIELDS[field].header }]),
    });
  const save = () =>
    showTextPrompt(t('columns.save'), {
      label: t('common.name'),
      onSubmit: (name) =>
        commit(
          [
            create('columnChoices', choices.findLast((choice) => choice.name === name)?.id ?? newId(), {
              ...layout,
              name,
            }),
          ],
          t('columns.saved', { name }),
        ),
    });

  return (
    <Screen
      title={t('columns.title')}
      actions={
        current?.id && (
          <IconButton
            icon="trash-outline"
            label={t('columns.forget', { name: current.name })}
            onPress={() =>
              commit([remove('columnChoices', current.id!)], t('common.deleted', { name: current.name }))
            }
          />
        )
      }
      dock={
        <Row>
          <Button grow submits label={t('columns.save')} onPress={save} />
          <Button grow submits kind="primary" label={t('common.done')} onPress={navigation.goBack} />
        </Row>
      }
    >
      <ChipRow>
        {choices.map((choice) => (
          <Chip
            key={choice.id ?? choice.name}
            label={choice.name}
            chosen={choice === current}
            onPress={() => setLayout(pick(choice, ['columns', 'separator']))}
          />
        ))}
      </ChipRow>
      <Segmented
        label={t('columns.separator')}
        options={t('columns.separators', { returnObjects: true })}
        value={layout.separator}
        onChange={(separator) => setLayout({ ...layout, separator })}
      />
      {columns.map((column, index) => {
        const name = FIELDS[column.field].header;
        const move = (by: number) =>
          setColumns(movedTo(columns, index, (index + by + columns.length) % columns.length));
        return (
          <TextField
            key={column.field}
            label={name}
            limit={LIMITS.label}
            placeholder={name}
            autoCorrect={false}
            value={column.header}
            onChange={(header) =>
              setColumns(columns.map((other) => (other === column ? { ...column, header } : other)))
            }
            after={
              <>
                <IconButton bare icon="arrow-up" label={t('columns.up', { name })} onPress={() => move(-1)} />
                <IconButton
                  bare
                  icon="arrow-down"
                  label={t('columns.down', { name })}
                  onPress={() => move(1)}
                />
                <IconButton
                  bare
                  icon="close"
                  label={t('columns.remove', { name })}
                  whyNot={columns.length === 1 && t('columns.keepOne')}
                  onPress={() => setColumns(columns.filter((other) => other !== column))}
                />
              </>
            }
          />
        );
      })}
      {unused.length > 0 && <Button icon="add" label={t('columns.add')} onPress={addColumn} />}
    </Screen>
  );
}
