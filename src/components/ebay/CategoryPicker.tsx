import { useState } from 'react';
import type { ItemView } from '../../domain/itemView';
import { closing, showSheet } from '../../hooks/overlays';
import { useDefaults } from '../../hooks/useCatalog';
import { usePreference } from '../../hooks/useSession';
import { useCall } from '../../hooks/useTask';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { categoryFields } from '../../services/ebay/preparing';
import { categoryIdSchema } from '../../types/ebay';
import { LIMITS } from '../../types/limits';
import { Button, Field, IconButton, ListRow, Loadable, Notice, Stack, TextField } from '../kit';

interface Props {
  words: string;
  onChoose(fields: ReturnType<typeof categoryFields>): unknown;
  mayClear: boolean;
}

function CategoryPicker({ words, onChoose, mayClear }: Props) {
  const { site } = useDefaults();
  const [hasEbay] = usePreference('ebayConfigured');
  const [text, setText] = useState(words);
  const [asked, setAsked] = useState(words.trim());
  const [typedId, setTypedId] = useState('');
  const suggestions = useCall('ebayCategories', { site, queries: [asked] }, hasEbay && !!asked);
  const id = categoryIdSchema.safeParse(typedId.trim()).data;
  const choose = (category: Parameters<typeof categoryFields>[0]) =>
    closing(() => onChoose(categoryFields(category)));
  const ask = () => setAsked(text.trim());

  return (
    <>
      {hasEbay && (
        <TextField
          label={t('category.words')}
          limit={LIMITS.name}
          enterKeyHint="search"
          value={text}
          onChange={setText}
          onSubmitEditing={ask}
          after={<IconButton bare icon="search" label={t('common.search')} onPress={ask} />}
        />
      )}
      {hasEbay && !!asked && (
        <Loadable query={suggestions}>
          {([found = []]) => (
            <Stack gap="none">
              {found.map((category) => (
                <ListRow
                  key={category.id}
                  label={category.name}
                  detail={dotted(category.path, category.id)}
                  onPress={choose(category)}
                />
              ))}
              {!found.length && <Notice text={t('category.none')} />}
            </Stack>
          )}
        </Loadable>
      )}
      <Field
        label={t('category.id')}
        inputMode="numeric"
        value={typedId}
        onChangeText={setTypedId}
        error={typedId && !id ? t('category.badId') : null}
      />
      <Button
        label={t('category.useId')}
        whyNot={!id && t('category.badId')}
        onPress={choose({ id: id ?? '', name: '' })}
      />
      {mayClear && <Button kind="link" label={t('category.clear')} onPress={choose(null)} />}
    </>
  );
}

export function showCategories(
  views: readonly ItemView[],
  onChoose: Props['onChoose'],
  mayClear = false,
): void {
  showSheet(
    t('category.title'),
    <CategoryPicker
      words={views.find(({ values }) => values.title)?.values.title ?? ''}
      onChoose={onChoose}
      mayClear={mayClear}
    />,
  );
}
