import type { Manoeuvre } from '@scenic/navigation';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ship from 'lucide-react-native/icons/ship';
import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { font } from '../../theme/tokens';
import { type Shape, shapeOf } from './manoeuvreShape';

interface Look {
  size: number;
  color: string;
}

export function Arrow({ shape, exit, size, color }: Look & { shape: Shape; exit?: number }): ReactNode {
  const { way, head, others, centre } = shape;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <G fill="none" stroke={color} strokeWidth={centre ? 4.2 : 5.5} strokeLinecap="round" strokeLinejoin="round">
        {others !== undefined && <Path d={others} opacity={0.3} />}
        <Path d={way} />
        <Path d={head} fill={color} strokeWidth={2} />
      </G>
      {centre && exit !== undefined && (
        <Text x={centre[0]} y={centre[1] + 4.6} fill={color} fontFamily={font.bold} fontSize={14} textAnchor="middle">
          {exit}
        </Text>
      )}
    </Svg>
  );
}

export const ManoeuvreIcon = memo(function ManoeuvreIcon({ manoeuvre, ...look }: Look & { manoeuvre: Manoeuvre }) {
  const Glyph =
    manoeuvre.mode === 'ferry' ? Ship : manoeuvre.type !== 'arrive' ? null : manoeuvre.isEnd ? Flag : MapPin;
  // A wider box, since Lucide draws right up to its edges.
  if (Glyph) return <Glyph {...look} viewBox="-3 -3 30 30" strokeWidth={2.25} />;
  return <Arrow shape={shapeOf(manoeuvre)} exit={manoeuvre.exit} {...look} />;
});
