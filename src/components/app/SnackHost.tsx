import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissSnack, sayFailure, useOverlays } from '../../hooks/overlays';
import { t } from '../../i18n';
import { UNDO_MS } from '../../services/sync/localStore';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { Button, Icon, Row, Text } from '../kit';

/** A little less than a delete waits, so that an Undo on screen always works. */
const SHOWN_MS = UNDO_MS - 500;
const ABOVE_DOCK = 112;

export function SnackHost() {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { snack, sheet } = useOverlays();
  useEffect(() => {
    if (!snack) return;
    AccessibilityInfo.announceForAccessibility(snack.text);
    const timer = setTimeout(dismissSnack, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack]);
  if (!snack) return null;

  const { text, failed, undo } = snack;
  return (
    <Row
      role={failed ? 'alert' : 'status'}
      style={[styles.snack, sheet ? { top: top + space.md } : { bottom: bottom + ABOVE_DOCK }]}
    >
      <Row grow style={styles.words}>
        {failed && <Icon name="alert-circle" tone="danger" />}
        <Text grow kind="small" tone="ink">
          {text}
        </Text>
      </Row>
      {undo && (
        <Button
          kind="link"
          label={t('common.undo')}
          onPress={() => {
            dismissSnack();
            undo().catch(sayFailure);
          }}
        />
      )}
    </Row>
  );
}

// Only Undo takes taps, so a message never stands in the way of the work under it.
const useStyles = themed((palette) => ({
  snack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
    pointerEvents: 'box-none',
  },
  words: { paddingVertical: space.md, pointerEvents: 'none' },
}));
