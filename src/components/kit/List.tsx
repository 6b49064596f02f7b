import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';

interface Props<T> extends FlashListProps<T> {
  /** The list goes back to its top when this changes. */
  topic?: string;
  footRoom?: number;
}

const Gap = () => <View style={styles.gap} />;
const idOf = ({ id }: { id: string }) => id;
// New rows arrive at the top and must come into view, which FlashList would otherwise prevent.
const FREE_POSITION = { disabled: true };

/** A virtualised list of cards. */
export function List<T extends { id: string }>({ topic, footRoom = space.md, ...props }: Props<T>) {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [topic]);
  return (
    <View style={styles.edgeToEdge}>
      <FlashList
        ref={list}
        keyExtractor={idOf}
        ItemSeparatorComponent={Gap}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: space.gutter, paddingBottom: footRoom }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { flex: 1, marginHorizontal: -space.gutter },
  gap: { height: 10 },
});
