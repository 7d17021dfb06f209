import { memo } from 'react';
import { Area, CartesianChart, Line } from 'victory-native';
import type { Profile } from './profile';

export interface PlotProps {
  profile: Profile;
  lineColor: string;
  fillColor: string;
}

const NO_AXIS = { lineWidth: 0, tickCount: 0, labelOffset: 0 };

/** Only the curve. Labels and the cursor are ordinary views over it, which scale with the text and can be read aloud. */
export const ProfilePlot = memo(function ProfilePlot({ profile, lineColor, fillColor }: PlotProps) {
  return (
    <CartesianChart
      data={profile.points}
      xKey="atM"
      yKeys={['heightM']}
      domain={{ x: [0, profile.lengthM], y: [profile.floorM, profile.ceilingM] }}
      xAxis={NO_AXIS}
      yAxis={[NO_AXIS]}
    >
      {({ points, chartBounds }) => (
        <>
          <Area points={points.heightM} y0={chartBounds.bottom} color={fillColor} opacity={0.14} />
          <Line points={points.heightM} color={lineColor} strokeWidth={2} strokeJoin="round" />
        </>
      )}
    </CartesianChart>
  );
});
