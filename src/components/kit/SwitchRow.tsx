import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { radius } from '../../theme/tokens';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, because the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, ...text }: Props) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return <ListRow {...text} role="switch" checked={value} end={track} onPress={() => onChange(!value)} />;
}

const useStyles = themed((palette) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.success },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: palette.surface },
}));
