import { useState } from 'react';
import { usePreference } from '../../hooks/useSession';
import { t } from '../../i18n';
import { usePalette } from '../../theme/palette';
import { destinationIdSchema } from '../../types/export';
import { Button, Card, ListRow, Row, Stack } from '../kit';

const ICONS = {
  spreadsheet: 'document-text-outline',
  ebay: 'pricetags-outline',
  liveAuctioneers: 'hammer-outline',
  workbook: 'grid-outline',
  shopify: 'bag-outline',
} as const;
const USUAL = destinationIdSchema.options.slice(0, 3);

export function Destinations() {
  const { success } = usePalette();
  const [chosen, choose] = usePreference('destination');
  const [showAll, setShowAll] = useState(!USUAL.includes(chosen));
  return (
    <Stack gap="none">
      <Stack role="radiogroup" aria-label={t('exporting.destination')} gap="sm">
        {(showAll ? destinationIdSchema.options : USUAL).map((id) => (
          <Card rows key={id} style={id === chosen && { borderColor: success }}>
            <ListRow
              strong
              role="radio"
              icon={ICONS[id]}
              label={t(`exporting.to.${id}.name`)}
              detail={t(`exporting.to.${id}.use`)}
              checked={id === chosen}
              onPress={() => choose(id)}
            />
          </Card>
        ))}
      </Stack>
      {!showAll && (
        <Row>
          <Button kind="link" label={t('exporting.more')} onPress={() => setShowAll(true)} />
        </Row>
      )}
    </Stack>
  );
}
