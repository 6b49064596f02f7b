import { View } from 'react-native';
import { formatMoney } from '../../domain/money';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import type { PriceHint, Quote } from '../../types/product';

interface Props {
  hint: PriceHint;
  quotes: Quote[];
}

export function QuotePlot({ hint: { lowCents, highCents, medianCents, currency }, quotes }: Props) {
  const styles = useStyles();
  const at = (cents: number) =>
    ({
      left: `${highCents > lowCents ? (100 * (cents - lowCents)) / (highCents - lowCents) : 50}%`,
    }) as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('prices.plot', {
        low: formatMoney(lowCents, currency),
        high: formatMoney(highCents, currency),
      })}
      style={styles.plot}
    >
      <View style={styles.axis} />
      {quotes.map((quote) => (
        <View key={quote.retailer} style={[styles.dot, at(quote.priceCents)]} />
      ))}
      <View style={[styles.median, at(medianCents)]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  plot: { height: 30, marginHorizontal: 6, justifyContent: 'center' },
  axis: { height: 3, backgroundColor: palette.line },
  dot: {
    position: 'absolute',
    width: 12,
    height: 12,
    marginLeft: -6,
    borderRadius: radius.pill,
    backgroundColor: palette.muted,
  },
  median: {
    position: 'absolute',
    width: 4,
    height: 22,
    marginLeft: -2,
    borderRadius: radius.pill,
    backgroundColor: palette.success,
  },
}));
