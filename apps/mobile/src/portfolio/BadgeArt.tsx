import type { BadgeId } from '@scenic/core/portfolio/badges';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../theme/tokens';

const star = (points: number, outer: number, inner: number): string =>
  `M${Array.from({ length: 2 * points }, (_, i) => {
    const [angle, radius] = [(Math.PI * i) / points, i % 2 ? inner : outer];
    return `${(32 + radius * Math.sin(angle)).toFixed(1)} ${(32 - radius * Math.cos(angle)).toFixed(1)}`;
  }).join('L')}Z`;

/** The enamel plaques of a touring club, on a 64-unit square. Each kind of feat has its own outline and colour. */
const PLAQUES = {
  drives: { color: 'ink', outline: 'M32 2a30 30 0 1 0 .01 0Z' },
  distance: { color: 'water', outline: 'M32 2q12 5 26 4v28q0 19-26 28Q6 53 6 34V6q14 1 26-4Z' },
  heights: { color: 'scenic', outline: 'M32 1l27 15.5v31L32 63 5 47.5v-31Z' },
  places: { color: 'caution', outline: 'M19 3h26l16 16v26L45 61H19L3 45V19Z' },
  prize: { color: 'accent', outline: star(20, 31.5, 28) },
} as const satisfies Record<string, { color: ColorName; outline: string }>;

const SUN = 'M24 34a8 8 0 0 1 16 0M16 34h32M32 18v4M20 23l3 3M44 23l-3 3';
const ROAD = 'M20 46l9-27M44 46l-9-27M32 46v-5M32 36v-4M32 28v-3';

const BADGES: Record<BadgeId, [plaque: keyof typeof PLAQUES, drawing: string]> = {
  firstDrive: ['drives', 'M32 18a14 14 0 1 0 .01 0M32 29a3 3 0 1 0 .01 0M18 31h11M35 31h11M32 35v11'],
  regular: ['drives', 'M22 22v20M28.5 22v20M35.5 22v20M42 22v20M17 38l30-12'],
  longWeekend: ['drives', `${SUN}M22 40h20M27 45h10`],
  fullWeek: ['drives', 'M20 22h24v22H20ZM20 28h24M26 18v6M38 18v6M27 36l4 4 6-7'],
  dayTripper: ['distance', 'M19 38v-8l4-9h18l4 9v8ZM19 30h26M23 38v4M41 38v4M24 34h2M38 34h2'],
  tourer: ['distance', 'M18 21l9-3 10 3 9-3v23l-9 3-10-3-9 3ZM27 18v23M37 21v23'],
  grandTourer: ['distance', 'M32 17a14 14 0 1 0 .01 0M18 31h28M32 17q-12 14 0 28q12-14 0-28'],
  firstPass: ['heights', 'M15 42l10-18 7 11 7-11 10 18ZM32 35V19l5 2-5 2'],
  passCollector: ['heights', 'M19 45h22a3.5 3.5 0 0 0 0-8H25a3.5 3.5 0 0 1 0-8h12a3.5 3.5 0 0 0 0-8h-7'],
  everest: ['heights', 'M16 43l16-26 16 26ZM26 27l3 4 3-3 3 3 3-4'],
  explorer: ['places', 'M32 15l4 13 13 4-13 4-4 13-4-13-13-4 13-4ZM32 31v2'],
  borderCrosser: ['places', 'M17 44h12M23 44V30M17 34l29-14 2 5-29 14ZM31 27l2 5M39 23l2 5'],
  openRoad: ['prize', ROAD],
  newRoads: ['prize', 'M32 47V17M32 20h10l4 4-4 4H32M32 31H22l-4 4 4 4h10'],
  abroad: ['prize', 'M23 47V18M23 20q6-3 11 0t11 0v14q-6 3-11 0t-11 0'],
  clubSpirit: ['prize', 'M26 24a9 9 0 1 0 .01 0M38 24a9 9 0 1 0 .01 0'],
  treasureFinder: ['prize', 'M19 43V29q0-7 7-7h12q7 0 7 7v14ZM19 32h10M35 32h10M29 29h6v7h-6Z'],
};

/** One that is still to be earned is an outline only. */
export function BadgeArt({ id, isEarned, size = 56 }: { id: BadgeId; isEarned: boolean; size?: number }): ReactNode {
  const { colors } = useTheme();
  const [plaque, drawing] = BADGES[id];
  const { color, outline } = PLAQUES[plaque];
  const line = isEarned ? colors.sheet : colors.outline;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={outline} fill={isEarned ? colors[color] : colors.wash} />
      <G fill="none" stroke={line} strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} transform="translate(4.5 4.5) scale(0.86)" strokeWidth={1} />
        <Path d={drawing} strokeWidth={2.2} />
      </G>
    </Svg>
  );
}
