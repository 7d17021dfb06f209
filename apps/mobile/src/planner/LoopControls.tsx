import { LOOP_DURATION_MIN, LOOP_LENGTH_KM } from '@scenic/core/routing/requests';
import { KM_PER_MILE } from '@scenic/core/units';
import Compass from 'lucide-react-native/icons/compass';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import { useSettings } from '../settings/settingsStore';
import { space } from '../theme/tokens';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { ChoiceSheet } from '../ui/Select';
import { Slider } from '../ui/Slider';
import type { Plan } from './plan';
import { setPlanOptions, usePlan } from './planStore';

/** Fine steps for short loops and coarse ones for long, so that one thumb's travel serves both. */
const LENGTHS = [5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 80, 100, 120, 140, 160, 180, 200, 250, 300, 350, 400, 500, 600];
const DURATIONS_MIN = [15, 30, 45, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300, 360, 420, 480, 600];
const HEADINGS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const DEG_PER_HEADING = 360 / HEADINGS.length;

const within = (values: number[], { min, max }: { min: number; max: number }) =>
  values.filter((value) => value >= min && value <= max);

const nearestIndex = (values: number[], target: number) =>
  values.reduce((best, value, index) => (Math.abs(value - target) < Math.abs(values[best] - target) ? index : best), 0);

const changeLoop = (changes: Partial<Plan>) => setPlanOptions({ ...changes, chosenLoop: 0 });

export function LoopSizeSlider(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { loopBy, loopLengthKm, loopDurationMin } = usePlan();
  const kmPerUnit = useSettings(({ units }) => (units === 'mi' ? KM_PER_MILE : 1));
  const byLength = loopBy === 'length';
  const sizes = byLength
    ? within(
        LENGTHS.map((length) => length * kmPerUnit),
        LOOP_LENGTH_KM,
      )
    : within(DURATIONS_MIN, LOOP_DURATION_MIN);
  return (
    <Slider
      key={loopBy}
      label={t(byLength ? 'common.figure.length' : 'common.figure.duration')}
      min={0}
      max={sizes.length - 1}
      step={1}
      value={nearestIndex(sizes, byLength ? loopLengthKm : loopDurationMin)}
      describe={(index) =>
        t('planner.loop.about', {
          size: byLength ? format.distance(sizes[index] * 1000) : format.duration(sizes[index] * 60),
        })
      }
      onChange={(index) => changeLoop(byLength ? { loopLengthKm: sizes[index] } : { loopDurationMin: sizes[index] })}
    />
  );
}

export function LoopChips(): ReactNode {
  const { t } = useTranslation();
  const { loopBy, loopHeadingDeg, loopSeed, start } = usePlan();
  const [open, setOpen] = useState<'size' | 'heading' | null>(null);
  const heading =
    loopHeadingDeg === null ? 'any' : HEADINGS[Math.round(loopHeadingDeg / DEG_PER_HEADING) % HEADINGS.length];
  return (
    <View style={styles.chips}>
      <Chip opens label={t(`planner.loop.by.${loopBy}`)} onPress={() => setOpen('size')} />
      <Chip
        opens
        icon={Compass}
        selected={heading !== 'any'}
        label={t(`planner.heading.${heading}`)}
        onPress={() => setOpen('heading')}
      />
      {start && (
        <IconButton
          icon={Shuffle}
          style={styles.others}
          label={t('planner.loop.others')}
          onPress={() => changeLoop({ loopSeed: loopSeed + 1 })}
        />
      )}
      {open === 'size' && (
        <ChoiceSheet
          label={t('planner.mode.loop')}
          options={(['length', 'time'] as const).map((value) => ({ value, label: t(`planner.loop.by.${value}`) }))}
          value={loopBy}
          onChange={(by) => changeLoop({ loopBy: by })}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'heading' && (
        <ChoiceSheet
          label={t('planner.heading.label')}
          options={(['any', ...HEADINGS] as const).map((value) => ({ value, label: t(`planner.heading.${value}`) }))}
          value={heading}
          onChange={(to) =>
            changeLoop({ loopHeadingDeg: to === 'any' ? null : HEADINGS.indexOf(to) * DEG_PER_HEADING })
          }
          onClose={() => setOpen(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: space.sm },
  others: { marginLeft: 'auto' },
});
