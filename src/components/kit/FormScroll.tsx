import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '../../theme/tokens';

interface Props {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls its focused field back into view once the keyboard has shrunk the page, which iOS does not do. */
export function FormScroll({ style, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const window = useRef({ top: 0, height: 0 });

  useEffect(() => {
    function reveal(_x: number, y: number, _width: number, height: number) {
      const needed = Math.min(y, y + height + space.xl - window.current.height);
      if (needed > window.current.top) scroller.current?.scrollTo({ y: needed });
    }
    // Measuring fails for a field of another screen.
    const shown = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current!, reveal, () => {}),
    );
    return () => shown.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (window.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (window.current.height = nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={style}>
        {children}
      </View>
    </ScrollView>
  );
}
