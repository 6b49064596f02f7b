import { View } from 'react-native';
import { usePalette, type Tone } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}

export function ProgressBar({ label, share, tone = 'success' }: Props) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: usePalette()[tone] }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: palette.line },
}));
