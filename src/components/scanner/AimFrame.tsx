import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Frame } from '../../domain/readGate';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';

const SWEEP_MS = 2600;

interface Props {
  frame: Frame;
}

export function AimFrame({ frame: { x, y, width, height } }: Props) {
  const styles = useStyles();
  const still = useReducedMotion();
  const [sweep] = useState(() => new Animated.Value(still ? 0.25 : 0));
  useEffect(() => {
    if (still) return;
    const loop = Animated.loop(
      Animated.timing(sweep, { toValue: 1, duration: SWEEP_MS, useNativeDriver: Platform.OS !== 'web' }),
    );
    loop.start();
    return () => loop.stop();
  }, [still, sweep]);
  const translateY = sweep.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [space.lg, height - space.xl, space.lg],
  });
  return (
    <View style={[styles.frame, { left: x, top: y, width, height }]}>
      <Animated.View style={[styles.line, { transform: [{ translateY }] }]} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  frame: { position: 'absolute', borderRadius: radius.sheet, borderWidth: 3, borderColor: palette.success },
  line: { height: 2, marginHorizontal: space.lg, backgroundColor: palette.success },
}));
