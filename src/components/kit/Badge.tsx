import { StyleSheet, View } from 'react-native';
import { tint, usePalette, type Tone } from '../../theme/palette';
import { radius, space } from '../../theme/tokens';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: Props) {
  return (
    <View style={[styles.badge, { backgroundColor: tint(usePalette()[tone]) }]}>
      <Text kind="badge" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, borderRadius: radius.small, paddingHorizontal: space.sm, paddingVertical: 2 },
});
