import { ActivityIndicator } from 'react-native';
import { useFormProblem } from '../../hooks/useFormProblem';
import { usePalette } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, space, TARGET } from '../../theme/tokens';
import { Action, type ActionProps } from './Action';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  primary: 'onPrimary',
  positive: 'onSuccess',
  outline: 'ink',
  danger: 'danger',
  link: 'success',
} as const;

interface Props extends ActionProps {
  kind?: keyof typeof TONES;
  icon?: IconName;
  /** The accessible name, where the label alone does not tell two buttons apart. */
  name?: string;
  grow?: boolean;
  busy?: boolean;
  /** Disabled while a field of its screen or sheet holds bad text. */
  submits?: boolean;
}

export function Button({
  label,
  name = label,
  kind = 'outline',
  icon,
  grow,
  busy,
  submits,
  whyNot,
  onPress,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const problem = useFormProblem();
  const tone = TONES[kind];
  return (
    <Action
      label={name}
      whyNot={(submits && problem) || whyNot}
      onPress={() => busy || onPress()}
      place={[styles.place, grow && styles.grow]}
      style={[styles.button, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text kind="action" tone={tone} centred>
        {label}
      </Text>
    </Action>
  );
}

const useStyles = themed((palette) => ({
  place: { maxWidth: '100%' },
  grow: { flexGrow: 1, flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TARGET + 2,
    minWidth: TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: palette.primary },
  positive: { backgroundColor: palette.success },
  outline: { borderWidth: 1, borderColor: palette.outline },
  danger: { borderWidth: 1, borderColor: palette.danger },
  link: { paddingHorizontal: 0, minHeight: TARGET },
}));
