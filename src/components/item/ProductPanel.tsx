import type { ItemView } from '../../domain/itemView';
import { say, showSheet } from '../../hooks/overlays';
import { useItemEdit } from '../../hooks/useItemEdit';
import { useProduct } from '../../hooks/useProduct';
import { useOnline, useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTask';
import { t } from '../../i18n';
import { dateOf, dotted } from '../../i18n/phrases';
import { refetch } from '../../services/lookup/lookupJobs';
import { Button, Card, Row, Text } from '../kit';
import { Tile } from '../photos/Thumb';
import { CodeCorrection } from './CodeCorrection';

const IMAGES_SHOWN = 4;

interface Props {
  view: ItemView;
}

export function ProductPanel({ view }: Props) {
  const { id, item, lookup } = view;
  const session = useSession();
  const online = useOnline();
  const product = useProduct(view);
  const set = useItemEdit(id);
  const fetching = useTask(async () => {
    await refetch(session, id);
    say(t(session.catalog.item(id)?.lookup === 'found' ? 'item.refetched' : 'item.stillUnknown'));
  });
  const codeAction = t(item.code ? 'item.correctCode' : 'item.addCode');

  return (
    <Card>
      <Text role="heading" kind="label">
        {t('item.productData')}
      </Text>
      {product && (
        <>
          <Text kind="heading" selectable>
            {product.title}
          </Text>
          <Text kind="code">{dotted(...product.sources, dateOf(product.fetchedAt))}</Text>
          {product.imageUrls.length > 0 && (
            <>
              <Row gap="xs">
                {product.imageUrls.slice(0, IMAGES_SHOWN).map((uri) => (
                  <Tile key={uri} uri={uri} size={56} whole />
                ))}
              </Row>
              <Text kind="small">{t('item.referenceOnly')}</Text>
            </>
          )}
          {!!product.description && (
            <Text kind="small" tone="ink" selectable>
              {product.description}
            </Text>
          )}
          {Object.entries(product.specs).map(([name, value]) => (
            <Row top key={name}>
              <Text grow kind="small">
                {name}
              </Text>
              <Text grow kind="small" tone="ink" selectable>
                {value}
              </Text>
            </Row>
          ))}
        </>
      )}
      <Row wrap>
        {!['no_code', 'in_store', 'coupon'].includes(lookup) && (
          <Button
            icon="refresh"
            label={t('item.refetch')}
            busy={fetching.isPending}
            whyNot={!online && t('faults.offline')}
            onPress={fetching.mutate}
          />
        )}
        {lookup === 'found' && (
          <Button
            icon="close-circle-outline"
            label={t('item.wrongProduct')}
            onPress={() => set({ rejectedCode: item.code }, t('item.discarded'))}
          />
        )}
        <Button
          icon="barcode-outline"
          label={codeAction}
          onPress={() => showSheet(codeAction, <CodeCorrection item={item} />)}
        />
      </Row>
    </Card>
  );
}
