import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissSheet, useOverlays } from '../../hooks/overlays';
import { useBackButton } from '../../hooks/useBackButton';
import { createForm, FormContext } from '../../hooks/useFormProblem';
import { t } from '../../i18n';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { FormScroll, IconButton, Row, Text } from '../kit';

function Sheet({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [form] = useState(createForm);
  const [translateY] = useState(() => new Animated.Value(80));
  useBackButton(true, dismissSheet);
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 140,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim, { paddingTop: top }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={dismissSheet} style={styles.outside} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { paddingBottom: bottom, transform: [{ translateY }] }]}
      >
        <Row style={styles.header}>
          <Text grow role="heading" kind="title" numberOfLines={2}>
            {title}
          </Text>
          <IconButton bare icon="close" label={t('common.close')} onPress={dismissSheet} />
        </Row>
        <FormScroll style={styles.content}>
          <FormContext value={form}>{children}</FormContext>
        </FormScroll>
      </Animated.View>
    </View>
  );
}

/** Sheets are ordinary views: on iOS, a share sheet or picker opened while a native modal closes never appears. */
export function SheetHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const sheet = useOverlays((overlays) => overlays.sheet);
  return (
    <View style={styles.fill}>
      <View aria-hidden={!!sheet} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {sheet && (
        <Sheet key={sheet.key} title={sheet.title}>
          {sheet.content}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim, overflow: 'hidden' },
  outside: { flexGrow: 1, minHeight: space.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.background,
  },
  header: {
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
}));
