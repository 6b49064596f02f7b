import { StyleSheet } from 'react-native';
import { formatMoney } from '../../domain/money';
import { useItem } from '../../hooks/useCatalog';
import { useSavingCount } from '../../hooks/usePictures';
import { t } from '../../i18n';
import { dotted } from '../../i18n/phrases';
import { space, TARGET } from '../../theme/tokens';
import { LIMITS } from '../../types/limits';
import { nameOf, rangeOf } from '../item/itemWords';
import { StatusBadge } from '../item/StatusBadge';
import { Button, Card, Row, Stack, Tappable, Text } from '../kit';
import { Cover, Thumb } from '../photos/Thumb';

const LATEST_SHOWN = 2;

interface Props {
  itemId: string;
  onOpen(): void;
  onUndo?(): void;
  /** Given while the duplicate question is open. */
  onAnswer?(choice: 'increase' | 'another'): void;
}

/** The item that the shutter serves, as it fills in. */
export function CurrentItem({ itemId, onOpen, onUndo, onAnswer }: Props) {
  const view = useItem(itemId);
  const saving = useSavingCount(itemId);
  if (!view) return null;
  const {
    item,
    photos,
    values: { hint },
  } = view;
  const name = nameOf(view);
  const facts = dotted(
    item.quantity > 1 && `×${item.quantity}`,
    item.sku !== name && item.sku,
    hint && t('prices.retailers', { count: hint.count }),
    hint && rangeOf(hint),
  );

  return (
    <Card testID="current-item" gap="xs" style={styles.card}>
      <Tappable onPress={onOpen} style={styles.summary}>
        <Cover view={view} size={TARGET} />
        <Stack grow gap="none">
          <Text kind="heading" numberOfLines={1} aria-live="polite">
            {name}
          </Text>
          <Row>
            {!!facts && (
              <Text kind="code" numberOfLines={1}>
                {facts}
              </Text>
            )}
            {!hint && <StatusBadge brief view={view} />}
          </Row>
        </Stack>
        {hint && (
          <Text kind="title" tone="success">
            {formatMoney(hint.medianCents, item.currency)}
          </Text>
        )}
      </Tappable>
      <Row gap="xs">
        {!onAnswer &&
          photos.slice(-LATEST_SHOWN).map((photo) => <Thumb key={photo.id} photo={photo} size={36} />)}
        {onAnswer ? (
          <Text grow kind="action" tone="warning">
            {t('scanner.duplicate')}
          </Text>
        ) : (
          <Text grow kind="code">
            {dotted(
              t('photos.count', { count: photos.length, most: LIMITS.photos }),
              saving && t('photos.saving', { count: saving }),
            )}
          </Text>
        )}
        {onUndo && <Button icon="arrow-undo" label={t('common.undo')} onPress={onUndo} />}
      </Row>
      {onAnswer && (
        <Row gap="xs">
          <Button grow label={t('scanner.another')} onPress={() => onAnswer('another')} />
          <Button grow kind="positive" label={t('scanner.increase')} onPress={() => onAnswer('increase')} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
