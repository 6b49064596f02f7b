import { useQuery } from '@tanstack/react-query';
import { countBy } from 'es-toolkit';
import type { ItemView } from '../../domain/itemView';
import { closing } from '../../hooks/overlays';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { categoryEdit, suggestCategories } from '../../services/ebay/preparing';
import type { Edit } from '../../types/changes';
import { Button, Loadable, Notice, Row, Text } from '../kit';

interface Props {
  views: ItemView[];
  onApply(edits: Edit[]): unknown;
}

/** eBay's first suggestion for each item, shown before it is applied. */
export function SuggestedCategories({ views, onApply }: Props) {
  const session = useSession();
  const query = useQuery({
    queryKey: ['suggested categories', views.map(({ id }) => id)],
    queryFn: () => suggestCategories(session, views),
  });
  return (
    <Loadable query={query}>
      {(found) => (
        <>
          {Object.entries(countBy(found, ({ category }) => category.name)).map(([name, count]) => (
            <Row key={name}>
              <Text grow>{name}</Text>
              <Text kind="code">{t('common.items', { count })}</Text>
            </Row>
          ))}
          {found.length < views.length && (
            <Notice tone="warning" text={t('category.noneFor', { count: views.length - found.length })} />
          )}
          {found.length > 0 && (
            <Button
              kind="primary"
              label={t('common.apply')}
              onPress={closing(() => onApply(found.map(categoryEdit)))}
            />
          )}
        </>
      )}
    </Loadable>
  );
}
