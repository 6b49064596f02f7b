import { View } from 'react-native';
import { closing, showSheet } from '../../hooks/overlays';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export interface MenuOption {
  label: string;
  detail?: string | null;
  icon: IconName;
  danger?: boolean;
  onPress(): unknown;
}

export function showMenu(title: string, options: (MenuOption | false)[]): void {
  const rows = options
    .filter((option) => option !== false)
    .map(({ danger, onPress, ...row }) => (
      <ListRow
        key={row.label}
        {...row}
        tone={danger ? 'danger' : 'ink'}
        end={null}
        onPress={closing(onPress)}
      />
    ));
  showSheet(title, <View>{rows}</View>);
}
