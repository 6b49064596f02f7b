import { create, patch } from '../../domain/changes';
import { useCommit } from '../../hooks/useCommit';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { removeBatch } from '../../services/catalog/itemEdits';
import { LIMITS } from '../../types/limits';
import { SETTINGS_ID, type Batch } from '../../types/records';
import { deletionWarning } from '../item/itemWords';
import { Button, showChoices, showConfirm, showTextPrompt, type MenuOption } from '../kit';

type Named = Pick<Batch, 'id' | 'name'>;

/** The sheets that make, pick, rename and delete a batch. */
export function useBatchSheets() {
  const session = useSession();
  const { store, catalog, sync } = session;
  const commit = useCommit();
  const nameField = { label: t('batches.name'), limit: LIMITS.batchName };

  function make(onMade?: (id: string) => void) {
    showTextPrompt(t('batches.new'), {
      ...nameField,
      action: t('batches.create'),
      async onSubmit(name) {
        const id = session.newId();
        // The site starts as the phone's region. Storing it keeps a second phone from choosing another.
        const isSiteOpen = sync.state.getState().caughtUp && !store.get('settings', SETTINGS_ID)?.ebaySite;
        const site = isSiteOpen
          ? [create('settings', SETTINGS_ID, { ebaySite: catalog.defaults().site })]
          : [];
        if (await commit([create('batches', id, { name }), ...site])) onMade?.(id);
      },
    });
  }

  function pick(title: string, onPick: (id: string) => void, chosen?: string) {
    const options = catalog
      .summaries()
      .map(({ id, name, count }) => ({ id, name, detail: t('common.items', { count }) }));
    if (!options.length) return make(onPick);
    showChoices(title, {
      options,
      chosen,
      onChoose: onPick,
      footer: <Button icon="add" label={t('batches.new')} onPress={() => make(onPick)} />,
    });
  }

  function rename({ id, name }: Named) {
    showTextPrompt(t('batches.rename'), {
      ...nameField,
      initial: name,
      onSubmit: (text) => commit([patch('batches', id, { name: text })]),
    });
  }

  function erase({ id, name }: Named, onErased?: () => void) {
    const count = catalog.countOf(id);
    showConfirm(t('batches.deleteTitle', { name }), {
      body: deletionWarning(catalog.itemsOf(id)),
      action: t('batches.delete'),
      proof:
        count > LIMITS.deletedLightly
          ? { text: name, label: t('batches.typeName'), whyNot: t('batches.typeNameFirst', { name }) }
          : undefined,
      onConfirm() {
        onErased?.();
        void commit(removeBatch(session, id), t('common.deleted', { name }));
      },
    });
  }

  return {
    create: () => make(),
    pick,
    optionsFor: (batch: Named, onErased?: () => void): MenuOption[] => [
      { icon: 'pencil-outline', label: t('common.rename'), onPress: () => rename(batch) },
      {
        icon: 'trash-outline',
        label: t('common.delete'),
        danger: true,
        onPress: () => store.whenLoaded(() => erase(batch, onErased)),
      },
    ],
  };
}
