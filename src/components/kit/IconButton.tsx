import { themed } from '../../theme/themed';
import { radius, TARGET } from '../../theme/tokens';
import { Action, type ActionProps } from './Action';
import { Icon, type IconName } from './Icon';

interface Props extends ActionProps {
  icon: IconName;
  /** Without the disc behind the icon. */
  bare?: boolean;
  lit?: boolean;
}

export function IconButton({ icon, bare, lit, ...action }: Props) {
  const styles = useStyles();
  return (
    <Action {...action} style={[styles.target, !bare && styles.disc]}>
      <Icon name={icon} tone={lit ? 'warning' : bare ? 'muted' : 'ink'} />
    </Action>
  );
}

const useStyles = themed((palette) => ({
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disc: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.line },
}));
