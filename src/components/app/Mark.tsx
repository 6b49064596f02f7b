import Svg, { Rect } from 'react-native-svg';
import { MARK } from '../../theme/mark';

export function Mark({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={MARK.ground} stroke={MARK.edge} />
      {MARK.bars.map((bar) => (
        <Rect key={bar.x} {...bar} />
      ))}
    </Svg>
  );
}
