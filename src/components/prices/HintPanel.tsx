import { uniq } from 'es-toolkit';
import { soldSearchUrl } from '../../domain/ebay/sites';
import type { ItemView } from '../../domain/itemView';
import { formatMoney } from '../../domain/money';
import { weighQuotes } from '../../domain/priceHint';
import { sayFailure, showSheet } from '../../hooks/overlays';
import { useDefaults } from '../../hooks/useCatalog';
import { useProduct } from '../../hooks/useProduct';
import { useOnline, usePreference, useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { ago, dateOf, dotted } from '../../i18n/phrases';
import { rangeOf } from '../item/itemWords';
import { Button, Card, Row, Stack, Text } from '../kit';
import { AllQuotes } from './AllQuotes';
import { LiveListings } from './LiveListings';
import { QuotePlot } from './QuotePlot';

const QUOTES_SHOWN = 2;

interface Props {
  view: ItemView;
  /** Without it the panel is the short one of the pricing pass. */
  onUse?(cents: number): unknown;
}

export function HintPanel({ view, onUse }: Props) {
  const {
    item: { code, currency },
    values: { hint, title },
    lookup,
  } = view;
  const { openLink } = useSession();
  const { site } = useDefaults();
  const online = useOnline();
  const [hasEbay] = usePreference('ebayConfigured');
  const product = useProduct(view);
  const weighed = weighQuotes(product?.quotes ?? [], currency, product?.fetchedAt ?? 0);
  const [condition, otherCondition] = uniq(weighed.used.map((quote) => quote.condition?.toLowerCase() ?? ''));
  const productCode = ['found', 'not_found', 'pending'].includes(lookup) ? code : null;
  const query = title.trim() || productCode;
  if (!query) return null;

  return (
    <Card gap="xs">
      {hint ? (
        <>
          <Text kind="label">
            {dotted(t('prices.median', { count: hint.count }), otherCondition === undefined && condition)}
          </Text>
          <Row wrap>
            <Text kind="display">{formatMoney(hint.medianCents, currency)}</Text>
            <Stack grow />
            {onUse && (
              <Button
                kind="positive"
                label={t('prices.use', { price: formatMoney(hint.medianCents, currency) })}
                onPress={() => onUse(hint.medianCents)}
              />
            )}
          </Row>
          <QuotePlot hint={hint} quotes={weighed.used} />
          {hint.old && (
            <Text kind="small" tone="warning">
              {t('prices.old')}
            </Text>
          )}
          {onUse &&
            weighed.used.slice(0, QUOTES_SHOWN).map((quote) => (
              <Row key={quote.retailer}>
                <Text grow numberOfLines={1}>
                  {quote.retailer}
                </Text>
                <Text kind="code">{ago(quote.seenAt)}</Text>
                <Text kind="action">{formatMoney(quote.priceCents, currency)}</Text>
              </Row>
            ))}
          <Text kind="code">
            {dotted(
              rangeOf(hint),
              t('prices.newest', { when: dateOf(hint.newestAt) }),
              onUse && product?.sources.join(', '),
            )}
          </Text>
        </>
      ) : (
        lookup !== 'pending' && <Text kind="small">{t('prices.none', { currency })}</Text>
      )}
      <Row wrap gap="lg" style={{ rowGap: 0 }}>
        {!!product?.quotes.length && (
          <Button
            kind="link"
            label={t('prices.all')}
            onPress={() => showSheet(t('prices.all'), <AllQuotes {...weighed} />)}
          />
        )}
        {hasEbay && productCode && (
          <Button
            kind="link"
            label={t('prices.onEbay')}
            whyNot={!online && t('faults.offline')}
            onPress={() => showSheet(t('prices.onEbay'), <LiveListings site={site} code={productCode} />)}
          />
        )}
        <Button
          kind="link"
          label={t('prices.sold')}
          onPress={() => openLink(soldSearchUrl(site, query)).catch(sayFailure)}
        />
      </Row>
    </Card>
  );
}
