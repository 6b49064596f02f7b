import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { dotted } from '../../i18n/phrases';
import { usePalette } from '../../theme/palette';
import { themed } from '../../theme/themed';
import { radius, space, TARGET, type } from '../../theme/tokens';
import { Stack } from './layout';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Shown after the label, such as a counter. */
  note?: string;
  error?: string | null;
  grow?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  note,
  error,
  grow,
  before,
  after,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <Stack gap="xs" grow={grow}>
      <Text kind="label">{dotted(label, note)}</Text>
      <View style={[styles.box, focused && styles.focused, !!error && styles.wrong]}>
        {before}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.scheme}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && [styles.wrapping, !input.numberOfLines && styles.tall],
            style,
          ]}
        />
        {after}
      </View>
      {!!error && (
        <Text role="alert" kind="small" tone="danger">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.success },
  wrong: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET + 2,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    fontSize: type.body.fontSize,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 104, maxHeight: 220 },
  wrapping: { paddingVertical: space.md, textAlignVertical: 'top' },
}));
