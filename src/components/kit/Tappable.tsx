import { useState, type ReactNode } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const Springy = Animated.createAnimatedComponent(Pressable);

export function Tappable({ style, ...props }: Props) {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) =>
    Animated.spring(scale, {
      toValue,
      speed: 40,
      bounciness: 8,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  return (
    <Springy
      role="button"
      {...props}
      onPressIn={() => springTo(0.96)}
      onPressOut={() => springTo(1)}
      style={[style, { transform: [{ scale }] }]}
    />
  );
}
