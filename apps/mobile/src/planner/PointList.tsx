import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme/theme';
import { floatingShadow, size, space } from '../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useVerticalDrag } from '../ui/useVerticalDrag';
import { type ListedPoint, reordered, type Slot, withoutPoint } from './plan';
import { editPlan } from './planStore';
import { usePointName } from './pointName';

const BADGE = 24;
const STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1, increment: 1, decrement: -1 };

/** By place, so that the keyboard's focus moves with a row. A trip may pass one place twice. */
function keyOf(rows: ListedPoint[], row: number): string {
  const places = rows.map(({ point }) => `${point?.lat} ${point?.lng}`);
  return `${places[row]} ${places.slice(0, row).filter((place) => place === places[row]).length}`;
}

interface PointListProps {
  rows: ListedPoint[];
  onPick: (slot: Slot) => void;
  /** The list around it must not scroll under a row that is being dragged. */
  onDragging: (isDragging: boolean) => void;
}

/** The start, the stops and the end, which can be dragged into another order. */
export function PointList({ rows, onPick, onDragging }: PointListProps): ReactNode {
  const rowHeight = size.target * Math.max(1, useWindowDimensions().fontScale * 0.75);
  const [drag, setDrag] = useState<{ row: number; dy: number } | null>(null);

  const clamped = (row: number, dy: number) =>
    Math.min((rows.length - 1 - row) * rowHeight, Math.max(-row * rowHeight, dy));
  const move = (row: number, by: number) => editPlan((plan) => reordered(plan, row, row + by));

  function shiftOf(row: number) {
    if (!drag) return 0;
    if (row === drag.row) return drag.dy;
    const target = drag.row + Math.round(drag.dy / rowHeight);
    if (row > drag.row && row <= target) return -rowHeight;
    return row < drag.row && row >= target ? rowHeight : 0;
  }

  return (
    <View role="list">
      {rows.map((listed, row) => (
        <PointRow
          key={keyOf(rows, row)}
          {...listed}
          isLifted={drag?.row === row}
          style={{ height: rowHeight, transform: [{ translateY: shiftOf(row) }] }}
          onPick={() => onPick(listed.slot)}
          grip={
            rows.length > 2 && (
              <Grip
                mark={listed.mark}
                onHold={onDragging}
                onStep={(by) => move(row, by)}
                onMove={(dy) => setDrag({ row, dy: clamped(row, dy) })}
                onEnd={(dy) => {
                  setDrag(null);
                  move(row, Math.round(dy / rowHeight));
                }}
              />
            )
          }
        />
      ))}
    </View>
  );
}

interface PointRowProps extends ListedPoint {
  isLifted: boolean;
  style: ViewStyle;
  grip: ReactNode;
  onPick: () => void;
}

function PointRow({ slot, mark, point, isLifted, style, grip, onPick }: PointRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = usePointName(point);
  const isStop = typeof slot === 'number';
  const role = isStop ? t('planner.point.stop', { number: mark }) : t(`planner.point.${slot}`);
  const prompt = t(slot === 'start' ? 'planner.choose.start' : 'planner.choose.end');
  return (
    <View role="listitem" style={[styles.row, isLifted && styles.lifted, style]}>
      <Touchable aria-label={name ? `${role}: ${name}` : prompt} onPress={onPick} style={styles.pick}>
        <View style={[styles.badge, !isStop && point && styles.filledBadge]}>
          <Text variant="small" face="bold" color={!isStop && point ? 'paper' : 'ink'} allowFontScaling={false}>
            {mark}
          </Text>
        </View>
        <Text
          numberOfLines={1}
          face={name ? 'semibold' : 'regular'}
          color={name ? 'ink' : 'inkSoft'}
          style={styles.name}
        >
          {name ?? prompt}
        </Text>
      </Touchable>
      {name && (
        <IconButton
          icon={X}
          color="inkSoft"
          label={t('planner.point.remove', { name })}
          onPress={() => editPlan((plan) => withoutPoint(plan, slot))}
        />
      )}
      {grip}
    </View>
  );
}

interface GripProps {
  mark: string;
  onHold: (isHeld: boolean) => void;
  onMove: (dy: number) => void;
  onEnd: (dy: number) => void;
  /** From the arrow keys, or a screen reader's swipe. */
  onStep: (by: number) => void;
}

function Grip({ mark, onHold, onMove, onEnd, onStep }: GripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = useVerticalDrag({
    onStart: () => onHold(true),
    onMove,
    onEnd(dy) {
      onHold(false);
      onEnd(dy);
    },
  });

  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      if (!(event.key in STEPS)) return;
      event.preventDefault();
      onStep(STEPS[event.key]);
    },
  };
  return (
    <View
      {...drag}
      {...keyboard}
      accessible
      tabIndex={0}
      role="slider"
      aria-label={t('planner.point.reorder', { mark })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => onStep(STEPS[nativeEvent.actionName])}
      style={[drag.style, styles.grip]}
    >
      <Icon icon={GripHorizontal} color="inkSoft" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet },
  lifted: { zIndex: 1, ...floatingShadow },
  pick: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    width: BADGE,
    height: BADGE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.ink,
    borderRadius: BADGE / 2,
  },
  filledBadge: { backgroundColor: colors.ink },
  name: { flex: 1 },
  grip: { width: size.target, alignItems: 'center', justifyContent: 'center' },
}));
