import { formatMoney, shareOf } from '../../domain/money';
import { t } from '../../i18n';
import { tint } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import type { PriceHint } from '../../types/product';
import { Row, Tappable, Text } from '../kit';

const PERCENTS = [50, 75, 100];

interface Props {
  hint: PriceHint;
  value: number | null;
  onChange(cents: number): unknown;
}

export function HintShares({ hint, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('bulk.price')}>
      {PERCENTS.map((percent) => {
        const cents = shareOf(hint.medianCents, percent);
        return (
          <Tappable
            key={percent}
            role="radio"
            aria-checked={cents === value}
            onPress={() => onChange(cents)}
            style={[styles.share, cents === value && styles.chosen]}
          >
            <Text kind="code" tone="success">
              {percent}%
            </Text>
            <Text kind="action" tone="success">
              {formatMoney(cents, hint.currency)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  share: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.success, backgroundColor: tint(palette.success) },
}));
