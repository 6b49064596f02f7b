import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Row, Stack } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  label: string;
  share: number;
  stopLabel: string;
  onStop(): void;
}

/** Long work in a screen's dock. */
export function Underway({ label, share, stopLabel, onStop }: Props) {
  return (
    <Row>
      <Stack grow gap="xs" style={styles.progress}>
        <Text kind="small">{label}</Text>
        <ProgressBar label={label} share={share} />
      </Stack>
      <Button label={stopLabel} onPress={onStop} />
    </Row>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: space.md } });
