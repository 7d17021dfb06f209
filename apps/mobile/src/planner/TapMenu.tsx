import type { LatLng } from '@scenic/core/geo/latLng';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../theme/theme';
import { floatingPlate, size } from '../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { canAddStop, type Plan, type Slot, withoutPoint, withStop } from './plan';
import { editPlan, usePlan } from './planStore';

/** What was tapped: a place on the map, or a point of the plan. */
export type Tapped = { at: LatLng } | { slot: Slot };

type Choice = ['start' | 'stop' | 'end' | 'remove', Partial<Plan>];

function choicesFor(tapped: Tapped, plan: Plan): Choice[] {
  if ('slot' in tapped) return [['remove', withoutPoint(plan, tapped.slot)]];
  const start: Choice = ['start', { start: tapped.at }];
  if (plan.mode === 'loop') return [start];
  const stop: Choice[] = canAddStop(plan) ? [['stop', withStop(plan, tapped.at)]] : [];
  return [start, ...stop, ['end', { end: tapped.at }]];
}

/** Once a plan has its ends, a tap asks what it means, so that a slip of the finger cannot change the route. */
export function TapMenu({ tapped, onClose }: { tapped: Tapped; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const plan = usePlan();
  return (
    <View style={styles.menu}>
      {choicesFor(tapped, plan).map(([name, changes]) => (
        <Button
          key={name}
          kind="link"
          label={t(`planner.tap.${name}`)}
          style={styles.choice}
          onPress={() => {
            editPlan(() => changes);
            onClose();
          }}
        />
      ))}
      <IconButton icon={X} label={t('common.cancel')} onPress={onClose} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  menu: {
    flex: 1,
    maxWidth: size.column,
    marginHorizontal: 'auto',
    flexDirection: 'row',
    ...floatingPlate(colors),
  },
  choice: { flex: 1, borderRightWidth: 1, borderRadius: 0, borderColor: colors.rule },
}));
