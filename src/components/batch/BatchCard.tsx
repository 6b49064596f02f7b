import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BatchSummary } from '../../domain/batchSummary';
import { formatRoundMoney } from '../../domain/money';
import { useNavigate } from '../../hooks/useNavigate';
import { useLoaded, usePreference } from '../../hooks/useSession';
import { t } from '../../i18n';
import { ago, dotted } from '../../i18n/phrases';
import { usePalette } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { STATUS_TONES } from '../item/itemWords';
import { Card, IconButton, Row, showMenu, Tappable, Text } from '../kit';
import { Thumb } from '../photos/Thumb';
import { useBatchSheets } from './useBatchSheets';

const FURTHEST_FIRST = [
  'published',
  'publishing',
  'ready',
  'draft',
  'fetching',
  'not_found',
  'failed',
] as const;

interface Props {
  summary: BatchSummary;
}

export const BatchCard = memo(function BatchCard({ summary }: Props) {
  const { id, name, count, changedAt, exportedAt, statuses, unpriced, totals, covers } = summary;
  const [behind] = usePreference('summariesBehind');
  const counted = useLoaded() || !behind;
  const palette = usePalette();
  const navigation = useNavigate();
  const sheets = useBatchSheets();
  const worth = Object.entries(totals)
    .map(([currency, cents]) => formatRoundMoney(cents, currency))
    .join(' + ');
  return (
    <View>
      <Tappable onPress={() => navigation.navigate('Batch', { batchId: id })}>
        <Card>
          <View style={styles.heading}>
            <Text kind="heading" numberOfLines={2}>
              {name}
            </Text>
            <Text kind="code">
              {counted ? dotted(t('common.items', { count }), ago(changedAt)) : t('common.loading')}
            </Text>
          </View>
          {covers.length > 0 && (
            <Row gap="xs">
              {covers.map((photo, index) => (
                <Thumb key={index} photo={photo} size={44} />
              ))}
            </Row>
          )}
          {counted && count > 0 && (
            <>
              <View style={styles.bar}>
                {FURTHEST_FIRST.filter((status) => statuses[status]).map((status) => (
                  <View
                    key={status}
                    style={[
                      styles.share,
                      { flex: statuses[status], backgroundColor: palette[STATUS_TONES[status]] },
                    ]}
                  />
                ))}
              </View>
              <Text kind="small">
                {dotted(
                  statuses.ready && t('batches.ready', { count: statuses.ready }),
                  statuses.published && t('batches.published', { count: statuses.published }),
                  unpriced && t('batches.unpriced', { count: unpriced }),
                  worth && t('batches.worth', { worth }),
                  exportedAt && t('batches.exported', { when: ago(exportedAt) }),
                )}
              </Text>
            </>
          )}
        </Card>
      </Tappable>
      <View style={styles.more}>
        <IconButton
          bare
          icon="ellipsis-vertical"
          label={t('common.moreFor', { name })}
          onPress={() => showMenu(name, sheets.optionsFor(summary))}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingRight: space.xl },
  bar: { flexDirection: 'row', gap: 2 },
  share: { height: 6, minWidth: 6, borderRadius: radius.pill },
  more: { position: 'absolute', top: space.sm, right: space.xs },
});
