import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import type { SliderTrackProps } from './sliderProps';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

const SETTLE_MS = 250;

interface SliderProps extends Omit<SliderTrackProps, 'valueText'> {
  describe: (value: number) => string;
}

/** Shows each value as the thumb passes it, and reports the one that it rests on. */
export function Slider({ describe, value, onChange, ...track }: SliderProps): ReactNode {
  const [moving, setMoving] = useState<number | null>(null);
  const settle = useEffectEvent((resting: number) => {
    onChange(resting);
    setMoving(null);
  });
  useEffect(() => {
    if (moving === null) return;
    const timer = setTimeout(() => settle(moving), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [moving]);

  const shown = moving ?? value;
  return (
    <View>
      <View style={styles.captions}>
        <Text variant="small" face="semibold">
          {track.label}
        </Text>
        <Text variant="small">{describe(shown)}</Text>
      </View>
      <SliderTrack {...track} value={shown} valueText={describe(shown)} onChange={setMoving} />
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginBottom: -space.xs,
  },
});
