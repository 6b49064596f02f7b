import { ScrollView, StyleSheet, View } from 'react-native';
import { cellsOf } from '../../domain/export/csv';
import type { ExportPlan } from '../../domain/export/plan';
import { cutToFit, squeeze } from '../../domain/text';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Card, Text } from '../kit';

const ROWS = 3;
const CELL_LENGTH = 60;

interface Props {
  plan: ExportPlan;
}

export function RowPreview({ plan: { destination, rows } }: Props) {
  if (!rows.length) return null;
  const lines = cellsOf(destination, rows.slice(0, ROWS)).slice(0, ROWS);
  return (
    <Card>
      <Text kind="label">{t('exporting.preview')}</Text>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
        {destination.columns.map(({ header }, column) => (
          <View key={column} style={styles.column}>
            <Text kind="code" tone="ink" numberOfLines={1}>
              {header}
            </Text>
            {lines.map((line, index) => (
              <Text key={index} kind="code" numberOfLines={1}>
                {cutToFit(squeeze(String(line[column] ?? '')), CELL_LENGTH) || '\u00a0'}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ table: { gap: space.lg }, column: { maxWidth: 170 } });
