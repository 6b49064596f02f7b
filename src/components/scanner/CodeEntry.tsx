import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { parseBarcode } from '../../domain/barcode';
import { createKeyBuffer } from '../../domain/keyBuffer';
import { useOverlays } from '../../hooks/overlays';
import { t } from '../../i18n';
import { space } from '../../theme/tokens';
import { Button, Card, Field, IconButton, Row } from '../kit';

/** Digits first, but an ISBN-10 can end in X. */
export const CODE_KEYBOARD = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  autoCorrect: false,
  autoComplete: 'off',
} satisfies TextInputProps;

interface Props {
  visible: boolean;
  /** Returns whether the text was a code. */
  onEnter(text: string): boolean;
  onHide?(): void;
}

/**
 * Takes typed codes, and those of keyboard-style scanners. Phones have no global key events, so the field keeps
 * the focus even while unseen. It is uncontrolled, because a scanner types faster than React can echo.
 */
export const CodeEntry = memo(function CodeEntry({ visible, onEnter, onHide }: Props) {
  const input = useRef<TextInput>(null);
  const [buffer] = useState(createKeyBuffer);
  const [blurs, setBlurs] = useState(0);
  const covered = useOverlays(({ sheet }) => !!sheet);
  const listening = useIsFocused() && !covered;

  useEffect(() => {
    if (listening) input.current?.focus();
  }, [listening, blurs]);

  function submit() {
    if (buffer.take(onEnter)) input.current?.clear();
  }

  const field: TextInputProps = {
    ...CODE_KEYBOARD,
    enterKeyHint: 'done',
    blurOnSubmit: false,
    onChangeText: buffer.see,
    onSubmitEditing: submit,
    // Some scanners end a code with Tab, which on a phone only moves the focus.
    onKeyPress(event) {
      if (event.nativeEvent.key !== 'Tab' || !buffer.pending()) return;
      event.preventDefault();
      submit();
    },
    onBlur() {
      if (visible && !parseBarcode(buffer.pending()).ok) return;
      submit();
      setBlurs(blurs + 1);
    },
  };

  if (!visible)
    return (
      <TextInput
        {...field}
        ref={input}
        aria-label={t('scanner.wedge')}
        showSoftInputOnFocus={false}
        caretHidden
        style={styles.unseen}
      />
    );
  return (
    <Card style={styles.card}>
      <Row style={styles.line}>
        <Field
          {...field}
          ref={input}
          grow
          label={t('scanner.type')}
          after={
            onHide && <IconButton bare icon="chevron-down" label={t('scanner.stopTyping')} onPress={onHide} />
          }
        />
        <Button kind="positive" label={t('scanner.add')} onPress={submit} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    padding: 0,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  card: { paddingHorizontal: space.md, paddingVertical: space.sm },
  line: { alignItems: 'flex-end' },
});
