import { useQuery } from '@tanstack/react-query';
import type { ItemView } from '../../domain/itemView';
import { closing, dismissSheet, showSheet } from '../../hooks/overlays';
import { useItemEdit } from '../../hooks/useItemEdit';
import { useOnline, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { suggestText } from '../../services/ai/suggestText';
import { Button, Card, Loadable, Notice, Row, Text } from '../kit';

interface Props {
  view: ItemView;
  kind: 'title' | 'description';
}

function Suggestion({ view, kind }: Props) {
  const session = useSession();
  const set = useItemEdit(view.id);
  const query = useQuery({
    queryKey: ['suggestion', view.id, view.item.updatedAt, kind],
    queryFn: () => suggestText(session, view, kind),
  });
  return (
    <>
      <Card>
        <Text kind="label">{t('ai.current')}</Text>
        <Text tone="muted" numberOfLines={8}>
          {view.values[kind] || t('ai.nothing')}
        </Text>
      </Card>
      <Loadable query={query}>
        {({ suggestion, newNumbers }) => (
          <>
            <Card>
              <Text kind="label" tone="success">
                {t('ai.suggestion')}
              </Text>
              <Text selectable>{suggestion}</Text>
            </Card>
            {newNumbers.length > 0 && (
              <Notice tone="warning" text={t('ai.newNumbers', { list: newNumbers.join(', ') })} />
            )}
            <Row>
              <Button grow label={t('ai.keep')} onPress={dismissSheet} />
              <Button
                grow
                kind="primary"
                label={t('ai.accept')}
                onPress={closing(() => set({ [kind]: suggestion }, t('ai.accepted')))}
              />
            </Row>
          </>
        )}
      </Loadable>
    </>
  );
}

export function AiButton({ view, kind }: Props) {
  const online = useOnline();
  const { title, description } = view.values;
  return (
    <Button
      icon="sparkles-outline"
      label={t('ai.improve')}
      name={t(`ai.of.${kind}`)}
      whyNot={(!online && t('ai.offline')) || (!(title + description).trim() && t('ai.needsText'))}
      onPress={() => showSheet(t(`ai.of.${kind}`), <Suggestion view={view} kind={kind} />)}
    />
  );
}
