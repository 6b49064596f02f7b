import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { radius, space, TARGET } from '../../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<T extends string> {
  label: string;
  options: Record<T, string>;
  value: T;
  onChange(value: NoInfer<T>): unknown;
}

export function Segmented<T extends string>({ label, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as T[]).map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.chosen]}
        >
          <Text kind="action" tone={option === value ? 'onSuccess' : 'ink'} centred>
            {options[option]}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: palette.success },
}));
