import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props) {
  const styles = useStyles();
  return (
    <Stack style={styles.area}>
      <View style={styles.disc}>
        <Icon name={icon} tone="success" size={32} />
      </View>
      <Text role="heading" kind="title" centred>
        {title}
      </Text>
      {!!body && (
        <Text tone="muted" centred>
          {body}
        </Text>
      )}
      {children}
    </Stack>
  );
}

const useStyles = themed((palette) => ({
  area: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.sm },
  disc: { padding: space.gutter, borderRadius: radius.sheet, backgroundColor: palette.raised },
}));
