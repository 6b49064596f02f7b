import type { FindingKind } from '../../domain/export/destination';
import type { ExportPlan, Finding } from '../../domain/export/plan';
import { useNavigate } from '../../hooks/useNavigate';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { TARGET } from '../../theme/tokens';
import type { Batch } from '../../types/records';
import { useBulkEdits } from '../batch/useBulkEdits';
import { useDefaultCategory } from '../batch/useDefaultCategory';
import { Card, Icon, ListRow, Row, showMenu, Text, type MenuOption } from '../kit';

const LOOKS = {
  blocks: { icon: 'alert-circle', iconTone: 'danger' },
  warns: { icon: 'alert-circle-outline', iconTone: 'warning' },
  skips: { icon: 'remove-circle-outline', iconTone: 'muted' },
} as const;

interface Props {
  batch: Batch;
  plan: ExportPlan;
}

export function Findings({ batch, plan }: Props) {
  const navigation = useNavigate();
  const { catalog, preferences, retryAll } = useSession();
  const editsFor = useBulkEdits(batch);
  const defaultCategory = useDefaultCategory(batch);
  const labelOf = ({ kind, itemIds }: Finding) => t(`findings.${kind}`, { count: itemIds.length });

  function openFix(finding: Finding) {
    const { kind, itemIds } = finding;
    const bulk = editsFor(catalog.items(itemIds));
    const retry: MenuOption = { icon: 'refresh', label: t('work.retryAll'), onPress: retryAll };
    const oneByOne: MenuOption = {
      icon: 'play-forward-outline',
      label: t('exporting.oneByOne'),
      onPress: () => navigation.navigate('Pricing', { itemIds }),
    };
    const fixes: Partial<Record<FindingKind, (MenuOption | false)[]>> = {
      no_category: [bulk.suggest, bulk.category, defaultCategory],
      no_title: [oneByOne],
      no_price: [oneByOne, bulk.price],
      no_estimate: [bulk.estimates],
      estimate_order: [bulk.estimates],
      no_sku: [bulk.number],
      repeated_sku: [bulk.number],
      bad_lot: [bulk.number],
      currency: [bulk.currency],
      no_lookup: [retry],
      too_many_lots: [bulk.move],
      no_link: [
        {
          icon: 'archive-outline',
          label: t('exporting.withPhotos'),
          detail: t('exporting.noLinkBody'),
          onPress: () => preferences.setState({ withPhotos: true, photoLinks: false }),
        },
        retry,
      ],
    };
    const show = () =>
      itemIds.length === 1
        ? navigation.navigate('Item', { itemId: itemIds[0]! })
        : navigation.push('Batch', { batchId: batch.id, only: { label: labelOf(finding), itemIds } });
    if (fixes[kind])
      showMenu(labelOf(finding), [
        ...fixes[kind],
        { icon: 'eye-outline', label: t('exporting.show', { count: itemIds.length }), onPress: show },
      ]);
    else show();
  }

  const count = plan.rows.length;
  return (
    <Card rows>
      <Row gap="md" style={{ minHeight: TARGET }}>
        <Icon name={count ? 'checkmark-circle' : 'close-circle'} tone={count ? 'success' : 'danger'} />
        <Text kind="heading">{t('exporting.willExport', { count })}</Text>
      </Row>
      {plan.findings.map((finding) => (
        <ListRow
          key={finding.kind}
          {...LOOKS[finding.effect]}
          label={labelOf(finding)}
          detail={t(`exporting.effects.${finding.effect}`)}
          end={
            finding.effect === 'skips' ? undefined : (
              <Text kind="action" tone="accent">
                {t('exporting.fix')}
              </Text>
            )
          }
          onPress={() => openFix(finding)}
        />
      ))}
    </Card>
  );
}
