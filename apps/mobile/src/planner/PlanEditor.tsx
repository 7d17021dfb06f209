import { MAX_STOPS } from '@scenic/core/routing/requests';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlaceSearch } from '../places/PlaceSearch';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { LoopChips, LoopSizeSlider } from './LoopControls';
import { canAddStop, listedPoints, reversed, type Slot, withPoint, withStop } from './plan';
import { clearPlan, editPlan, usePlan } from './planStore';
import { PointList } from './PointList';

/** What the driver asks for: the points of a trip, or the start, size and direction of a loop. */
export function PlanEditor({ onDragging }: { onDragging: (isDragging: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan();
  const [picking, setPicking] = useState<Slot | 'newStop' | null>(null);
  const rows = listedPoints(plan);
  const isLoop = plan.mode === 'loop';

  return (
    <View>
      <PointList rows={isLoop ? rows.slice(0, 1) : rows} onPick={setPicking} onDragging={onDragging} />
      {isLoop ? (
        <View style={styles.loop}>
          <LoopSizeSlider />
          <LoopChips />
        </View>
      ) : (
        (plan.start ?? plan.end) && (
          <View style={styles.tools}>
            <View style={styles.add}>
              {canAddStop(plan) ? (
                <Button
                  kind="link"
                  icon={Plus}
                  label={t('planner.choose.stop')}
                  onPress={() => setPicking('newStop')}
                  style={styles.addButton}
                />
              ) : (
                <Text variant="small" color="inkSoft">
                  {t('planner.stopLimit', { max: MAX_STOPS })}
                </Text>
              )}
            </View>
            <IconButton icon={Trash} color="inkSoft" label={t('planner.clear')} onPress={clearPlan} />
            <IconButton
              icon={ArrowUpDown}
              color="inkSoft"
              label={t('route.reverse')}
              onPress={() => editPlan(reversed)}
            />
          </View>
        )
      )}
      {picking !== null && (
        <PlaceSearch
          title={t(picking === 'start' || picking === 'end' ? `planner.choose.${picking}` : 'planner.choose.stop')}
          near={plan.start ?? plan.end ?? undefined}
          onClose={() => setPicking(null)}
          onPick={(point) => {
            setPicking(null);
            editPlan((before) => (picking === 'newStop' ? withStop(before, point) : withPoint(before, picking, point)));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loop: { paddingTop: space.md },
  tools: { flexDirection: 'row', alignItems: 'center', marginBottom: -space.md },
  add: { flex: 1, alignItems: 'flex-start' },
  addButton: { paddingLeft: 2, gap: 15 },
});
