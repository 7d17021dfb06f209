import type { Directions } from '@scenic/core/routing/directions';
import Eraser from 'lucide-react-native/icons/eraser';
import FileUp from 'lucide-react-native/icons/file-up';
import Pointer from 'lucide-react-native/icons/pointer';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n/i18n';
import type { Cursor } from '../route/cursor';
import { FactLine } from '../route/FactLine';
import { RouteBody, RouteBodySkeleton } from '../route/RouteBody';
import { RoutingFailure } from '../route/RoutingFailure';
import { space } from '../theme/tokens';
import { ListRow } from '../ui/ListRow';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { canAddStop, shapingCount, withoutShaping, withStop } from './plan';
import { editPlan, setPlanOptions, usePlan } from './planStore';
import { RouteChoices } from './RouteChoices';
import { TripOptionsRow } from './TripOptions';
import type { PlannedRoutes } from './usePlannedRoutes';

const EXTRA_TIME_PCT = { min: 0, max: 150, step: 5 };

interface PlanResultsProps {
  name: string;
  planned: PlannedRoutes;
  cursor: Cursor;
  onImport: () => void;
}

/** What the plan comes to: a hint, a failure, or the alternatives with the chosen one in full. */
export function PlanResults({ name, planned, cursor, onImport }: PlanResultsProps): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan();
  const { routes, chosen, error, retry, isWorking, isOutdated } = planned;
  const isTrip = plan.mode === 'trip';
  const failure = error !== null && !isWorking && <RoutingFailure error={error} onRetry={retry} />;
  const importRow = <ListRow icon={FileUp} title={t('planner.import.action')} onPress={onImport} />;

  if (!chosen) {
    return (
      <>
        {failure || (isWorking ? <RouteBodySkeleton /> : <Hints next={plan.start ? 'end' : 'start'} />)}
        <View>
          <TripOptionsRow />
          {importRow}
        </View>
      </>
    );
  }

  const shapingPoints = isTrip ? shapingCount(plan) : 0;
  return (
    <>
      {failure}
      {failure && isOutdated && (
        <Text variant="small" color="caution">
          {t('planner.outdated')}
        </Text>
      )}
      <View style={styles.aboveFigures}>
        <View aria-busy={isOutdated} style={isOutdated && styles.outdated}>
          <RouteChoices mode={plan.mode} routes={routes} chosen={chosen} />
        </View>
        {isTrip && <ExtraTime routes={routes} isSettled={!isOutdated} />}
        <TripOptionsRow />
      </View>
      <RouteBody
        name={name}
        directions={chosen}
        cursor={cursor}
        onAddStop={isTrip && canAddStop(plan) ? (stop) => editPlan((before) => withStop(before, stop)) : undefined}
        about={
          isTrip && shapingPoints === 0 && <FactLine icon={Pointer} color="inkSoft" text={t('planner.hint.drag')} />
        }
        actions={
          <>
            {shapingPoints > 0 && (
              <ListRow
                icon={Eraser}
                title={t('planner.removeShaping', { count: shapingPoints })}
                onPress={() => editPlan(withoutShaping)}
              />
            )}
            {importRow}
          </>
        }
      />
    </>
  );
}

function Hints({ next }: { next: 'start' | 'end' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.hints}>
      <FactLine icon={Pointer} color="inkSoft" text={t(`planner.hint.${next}`)} />
      <FactLine icon={Route} color="scenic" text={t('planner.hint.bestRoads')} />
    </View>
  );
}

function ExtraTime({ routes: [fastest, scenic], isSettled }: { routes: Directions[]; isSettled: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const extraTimePct = usePlan((plan) => plan.extraTimePct);
  return (
    <View style={styles.extraTime}>
      <Slider
        {...EXTRA_TIME_PCT}
        label={t('planner.extraTime.label')}
        value={extraTimePct}
        describe={(pct) =>
          t('planner.extraTime.value', {
            percent: format.percent(pct / 100),
            time: `+${format.duration((fastest.durationS * pct) / 100)}`,
          })
        }
        onChange={(pct) => setPlanOptions({ extraTimePct: pct, style: 'scenic' })}
      />
      {isSettled && fastest.polyline === scenic.polyline && extraTimePct < EXTRA_TIME_PCT.max && (
        <Text variant="small" color="inkSoft">
          {t('planner.sameRoute')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row's hairline and the figures' own become one.
  aboveFigures: { marginBottom: -space.lg - 1 },
  hints: { gap: space.sm },
  extraTime: { paddingTop: space.md },
  outdated: { opacity: 0.5 },
});
