import { formatMoney } from '../../domain/money';
import type { WeighedQuotes } from '../../domain/priceHint';
import { t } from '../../i18n';
import { dateOf, dotted } from '../../i18n/phrases';
import type { Quote } from '../../types/product';
import { Row, Stack, Text } from '../kit';

function QuoteLine({ quote, why }: { quote: Quote; why?: string }) {
  return (
    <Row top>
      <Stack grow gap="none">
        <Text>{quote.retailer}</Text>
        <Text kind="small">
          {dotted(
            quote.source,
            dateOf(quote.seenAt),
            quote.condition,
            quote.inStock === false && t('prices.outOfStock'),
          )}
        </Text>
        {why && (
          <Text kind="small" tone="warning">
            {why}
          </Text>
        )}
      </Stack>
      {quote.priceCents > 0 && (
        <Text kind="heading" tone={why ? 'muted' : 'ink'}>
          {formatMoney(quote.priceCents, quote.currency)}
        </Text>
      )}
    </Row>
  );
}

export function AllQuotes({ used, leftOut }: WeighedQuotes) {
  return (
    <Stack tabIndex={0}>
      {used.length > 0 && <Text kind="label">{t('prices.counted')}</Text>}
      {used.map((quote) => (
        <QuoteLine key={quote.retailer} quote={quote} />
      ))}
      {leftOut.length > 0 && <Text kind="label">{t('prices.leftOut')}</Text>}
      {leftOut.map(({ quote, reason }, index) => (
        <QuoteLine key={index} quote={quote} why={t(`prices.reasons.${reason}`)} />
      ))}
    </Stack>
  );
}
