import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/palette';
import { space, TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string | null;
  error?: string;
  icon?: IconName;
  tone?: Tone;
  iconTone?: Tone;
  strong?: boolean;
  role?: 'button' | 'radio' | 'switch' | 'link';
  checked?: boolean;
  /** Replaces the mark at the end of the row. */
  end?: ReactNode;
  grow?: boolean;
  onPress(): unknown;
}

export function ListRow({
  label,
  detail,
  error,
  icon,
  tone,
  iconTone = tone,
  strong,
  role = 'button',
  checked,
  end,
  grow,
  onPress,
}: Props) {
  const mark =
    role === 'radio' ? (
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        tone={checked ? 'success' : 'muted'}
        size={22}
      />
    ) : (
      <Icon name="chevron-forward" tone="muted" size={18} />
    );
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      onPress={() => onPress()}
      style={[styles.row, grow && styles.grow]}
    >
      {icon && <Icon name={icon} tone={iconTone} />}
      <Stack grow gap="none">
        <Text kind={strong ? 'heading' : 'body'} tone={tone}>
          {label}
        </Text>
        {!!detail && <Text kind="small">{detail}</Text>}
        {!!error && (
          <Text kind="small" tone="danger">
            {error}
          </Text>
        )}
      </Stack>
      {end === undefined ? mark : end}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET + 4,
    paddingVertical: 6,
  },
  grow: { flex: 1 },
});
