import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { View } from 'react-native';
import { useBatchSheets } from '../components/batch/useBatchSheets';
import { Icon, Tappable, Text } from '../components/kit';
import { useSession } from '../hooks/useSession';
import { t } from '../i18n';
import { tint, usePalette } from '../theme/palette';
import { themed } from '../theme/themed';
import { radius, space } from '../theme/tokens';

export function FrostedBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { store, preferences } = useSession();
  const batchSheets = useBatchSheets();

  // The scanner takes the whole screen, so its tab opens it on top of the others.
  function scan() {
    const open = (batchId: string) => {
      preferences.setState({ lastBatchId: batchId });
      navigation.navigate('Scanner', { batchId });
    };
    const last = store.get('batches', preferences.getState().lastBatchId ?? '');
    if (last) open(last.id);
    else batchSheets.pick(t('batches.scanInto'), open);
  }

  const tabs = [
    { route: 'Batches', label: t('batches.title'), icon: 'albums' },
    { route: null, label: t('scanner.title'), icon: 'scan' },
    { route: 'Settings', label: t('settings.title'), icon: 'settings' },
  ] as const;

  return (
    <BlurView
      intensity={40}
      tint={usePalette().scheme}
      style={[styles.glass, { bottom: insets.bottom + space.md }]}
    >
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ route, label, icon }) => {
          const active = state.routes[state.index]?.name === route;
          const tone = active ? 'success' : 'muted';
          return (
            <Tappable
              key={label}
              role="tab"
              aria-selected={active}
              onPress={() => (route ? navigation.navigate(route) : store.whenLoaded(scan))}
              style={[styles.tab, active && styles.active]}
            >
              <Icon name={active ? icon : `${icon}-outline`} tone={tone} size={22} />
              <Text kind="code" tone={active ? 'ink' : tone} maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </BlurView>
  );
}

const useStyles = themed((palette) => ({
  glass: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
  },
  bar: { flexDirection: 'row', backgroundColor: `${palette.raised}e6` },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.pill,
  },
  active: { backgroundColor: tint(palette.success) },
}));
