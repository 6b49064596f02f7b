import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type Tone } from '../../theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'ink', size = 20 }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
