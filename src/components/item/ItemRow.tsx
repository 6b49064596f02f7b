import { memo } from 'react';
import type { ItemView } from '../../domain/itemView';
import { formatMoney } from '../../domain/money';
import { t } from '../../i18n';
import { ago, dotted } from '../../i18n/phrases';
import type { Tone } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { Badge, Icon, Row, Stack, Tappable, Text } from '../kit';
import { Cover } from '../photos/Thumb';
import { StatusBadge } from './StatusBadge';

interface Props {
  view: ItemView;
  /** Given while the list is being selected from. */
  checked?: boolean;
  /** Replaces the status badge. */
  note?: { label: string; tone: Tone };
  onPress(id: string): void;
  onLongPress?(id: string): void;
}

export const ItemRow = memo(function ItemRow({ view, checked, note, onPress, onLongPress }: Props) {
  const styles = useStyles();
  const { id, item, values, status } = view;
  const [heading, code] =
    status === 'fetching'
      ? [item.code, t('item.scanned', { when: ago(item.createdAt) })]
      : [values.title.trim() || t('item.addTitle'), item.code];
  return (
    <Tappable
      testID="item-row"
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
      style={[styles.row, checked && styles.checked]}
    >
      {checked !== undefined && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          tone={checked ? 'success' : 'muted'}
          size={22}
        />
      )}
      <Cover view={view} size={52} />
      <Stack grow style={styles.words}>
        <Row>
          <Text grow kind="heading" numberOfLines={1}>
            {heading}
          </Text>
          {item.priceCents ? (
            <Text kind="heading" style={styles.amount}>
              {formatMoney(item.priceCents, item.currency)}
            </Text>
          ) : (
            values.hint && (
              <Text kind="code" style={styles.amount}>
                {t('prices.about', { price: formatMoney(values.hint.medianCents, item.currency) })}
              </Text>
            )
          )}
        </Row>
        <Text kind="code" numberOfLines={1}>
          {dotted(item.quantity > 1 && `×${item.quantity}`, item.sku, code ?? t('item.noCode'))}
        </Text>
        <Row>{note ? <Badge {...note} /> : <StatusBadge view={view} />}</Row>
      </Stack>
    </Tappable>
  );
});

const useStyles = themed((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  checked: { borderColor: palette.success },
  words: { gap: 2 },
  amount: { flexShrink: 0 },
}));
