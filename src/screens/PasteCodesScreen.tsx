import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState } from 'react';
import { Button, Field, List, Notice, Screen, Stack, Text } from '../components/kit';
import { parseCodeList, type BadEntry } from '../domain/codeList';
import { sayFailure } from '../hooks/overlays';
import { useCommit } from '../hooks/useCommit';
import { useSession } from '../hooks/useSession';
import { useTask } from '../hooks/useTask';
import { t } from '../i18n';
import { dotted } from '../i18n/phrases';
import { addCodes } from '../services/catalog/itemEdits';
import { LIMITS } from '../types/limits';
import type { ScreenProps } from '../types/routes';

const renderBad = ({ item: { line, text, reason } }: { item: BadEntry }) => (
  <Stack gap="none">
    <Text kind="code" tone="ink" numberOfLines={1}>
      {t('paste.line', { line, text })}
    </Text>
    <Text kind="small" tone="danger">
      {t(`codeProblems.${reason}`)}
    </Text>
  </Stack>
);

export function PasteCodesScreen({ navigation, route }: ScreenProps<'PasteCodes'>) {
  const { batchId } = route.params;
  const session = useSession();
  const commit = useCommit();
  const [text, setText] = useState('');
  const list = useMemo(() => parseCodeList(text), [text]);
  const { codes = [], bad = [], headings = [] } = list.ok ? list : {};
  const count = codes.length;
  const { newCount, edits } = addCodes(session, batchId, codes);
  const tooMany = !list.ok && t('paste.tooMany', { limit: LIMITS.pastedCodes.toLocaleString() });
  const add = useTask(
    async () => (await commit(edits(), t('paste.added', { count }))) && navigation.goBack(),
  );

  const form = (
    <Stack style={{ paddingBottom: 12 }}>
      <Field
        multiline
        label={t('paste.codes')}
        placeholder={t('paste.hint')}
        autoCorrect={false}
        autoCapitalize="none"
        value={text}
        onChangeText={setText}
        error={tooMany || null}
      />
      <Button
        icon="clipboard-outline"
        label={t('paste.fromClipboard')}
        onPress={() =>
          getStringAsync().then((pasted) => setText([text, pasted].filter(Boolean).join('\n')), sayFailure)
        }
      />
      {count > 0 && (
        <Notice
          tone="success"
          text={dotted(
            t('paste.newItems', { count: newCount }),
            count > newCount && t('paste.repeats', { count: count - newCount }),
          )}
        />
      )}
      {headings.length > 0 && (
        <Text kind="small" numberOfLines={3}>
          {t('paste.headings', { list: headings.join(' / ') })}
        </Text>
      )}
      {bad.length > 0 && <Notice tone="warning" text={t('paste.bad', { count: bad.length })} />}
    </Stack>
  );

  return (
    <Screen
      fixed
      title={t('paste.title')}
      dock={
        <Button
          kind="primary"
          label={t('paste.add', { count })}
          busy={add.isPending}
          whyNot={tooMany || (!count && t('paste.none'))}
          onPress={add.mutate}
        />
      }
    >
      <List
        data={bad.map((entry, index) => ({ ...entry, id: String(index) }))}
        renderItem={renderBad}
        ListHeaderComponent={form}
      />
    </Screen>
  );
}
