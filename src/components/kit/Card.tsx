import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { Stack, type LayoutProps } from './layout';

interface Props extends LayoutProps {
  /** For a card of rows, which bring their own height. */
  rows?: boolean;
}

export function Card({ rows, style, ...props }: Props) {
  const styles = useStyles();
  return <Stack gap={rows ? 'none' : 'sm'} {...props} style={[styles.card, rows && styles.rows, style]} />;
}

const useStyles = themed((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  rows: { paddingVertical: space.xs },
}));
