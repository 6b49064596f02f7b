import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { explain } from '../../i18n/phrases';
import { usePalette } from '../../theme/palette';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Notice } from './Notice';

interface Props<T> {
  query: UseQueryResult<T>;
  children(data: T): ReactNode;
}

export function Spinner() {
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={usePalette().success} style={styles.spinner} />
  );
}

export function Loadable<T>({ query, children }: Props<T>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Spinner />;
  return (
    <Notice tone="danger" text={explain(query.error)}>
      <Button label={t('common.retry')} icon="refresh" onPress={query.refetch} />
    </Notice>
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.gutter } });
