import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

export interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: LayoutProps) {
  return <View {...props} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

export function Row({ wrap, top, style, ...props }: LayoutProps & { wrap?: boolean; top?: boolean }) {
  return <Stack gap="sm" {...props} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
