import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const HILLS = [
  { x: 96, y: 74, rings: 7, phase: 0.6 },
  { x: 352, y: 190, rings: 6, phase: 2.4 },
  { x: -130, y: 250, rings: 6, phase: 4 },
  { x: 560, y: 30, rings: 6, phase: 5.1 },
];
const RING_SPACING = 19;
const RING_POINTS = 72;

/** A closed contour line: a circle, bent by a few waves that grow downhill. */
function contour({ x, y, phase }: (typeof HILLS)[number], ring: number): string {
  const points = Array.from({ length: RING_POINTS }, (_, i) => {
    const angle = (2 * Math.PI * i) / RING_POINTS;
    const waves = 0.13 * Math.sin(2 * angle + phase) + 0.012 * ring * Math.sin(5 * angle + 2 * phase + ring / 5);
    const radius = ring * RING_SPACING * (1 + waves);
    return `${(x + 1.1 * radius * Math.cos(angle)).toFixed(1)} ${(y + 0.84 * radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOURS = HILLS.flatMap((hill) => Array.from({ length: hill.rings }, (_, i) => contour(hill, hill.rings - i)));
const RIVER = 'M-220 330C-60 330 20 262 120 268S230 330 300 322 470 300 640 190';
const ROAD =
  'M58 236C100 232 130 240 186 226C212 219 208 202 186 202C160 202 140 208 124 204C106 199 108 184 128 183' +
  'C160 181 190 182 222 170C244 161 238 146 218 148C200 150 186 155 174 151C160 146 164 133 180 130' +
  'C214 123 228 112 240 92C250 74 270 62 288 74C304 85 322 80 338 60';

/** An atlas plate of no real place: a pass road between two hills. */
export function WelcomeArt(): ReactNode {
  const { colors } = useTheme();
  const road = { d: ROAD, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 20 390 260">
      {CONTOURS.map((d) => (
        <Path
          key={d}
          d={d}
          fill={colors.scenic}
          fillOpacity={0.04}
          stroke={colors.outline}
          strokeOpacity={0.45}
          strokeWidth={0.7}
        />
      ))}
      <Path d={RIVER} fill="none" stroke={colors.water} strokeOpacity={0.45} strokeWidth={2.5} />
      <Path {...road} stroke={colors.scenic} strokeOpacity={0.3} strokeWidth={14} />
      <Path {...road} stroke={colors.sheet} strokeWidth={7.5} />
      <Path {...road} stroke={colors.accent} strokeWidth={4.5} />
      <Circle cx={58} cy={236} r={6} fill={colors.sheet} stroke={colors.ink} strokeWidth={2.5} />
      <Circle cx={338} cy={60} r={7} fill={colors.ink} stroke={colors.sheet} strokeWidth={2.5} />
    </Svg>
  );
}
