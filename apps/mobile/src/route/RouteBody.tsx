import type { Directions, Waypoint } from '@scenic/core/routing/directions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DownloadRow } from '../offline/download/DownloadRow';
import { PlacesAlongRoute } from '../places/PlacesAlongRoute';
import { space } from '../theme/tokens';
import { Section } from '../ui/Section';
import { Loading, Skeleton } from '../ui/Skeleton';
import { ElevationChart } from './chart/ElevationChart';
import type { Cursor } from './cursor';
import { ExportRow } from './ExportRow';
import { FuelBasis } from './FuelBasis';
import { RouteFigures } from './RouteFigures';
import { RouteMerits } from './RouteMerits';
import { RouteNotices } from './RouteNotices';
import { StepsRow } from './StepsRow';

interface RouteBodyProps {
  name: string;
  routeId?: string;
  directions: Directions;
  cursor: Cursor;
  /** Comes after the chart. */
  about?: ReactNode;
  /** Rows for the list of things to do with the route. */
  actions?: ReactNode;
  onAddStop?: (stop: Waypoint) => void;
}

/** All that there is to say about a line, for its own page and for the Planner. */
export function RouteBody({ name, routeId, directions, cursor, about, actions, onAddStop }: RouteBodyProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.body}>
      <View style={styles.measures}>
        <RouteFigures lengthKm={directions.lengthKm} durationS={directions.durationS} ascentM={directions.ascentM} />
        <ElevationChart directions={directions} cursor={cursor} />
      </View>
      <DownloadRow name={name} routeId={routeId} directions={directions} />
      {about}
      <RouteNotices directions={directions} />
      <RouteMerits directions={directions} />
      <PlacesAlongRoute
        directions={directions}
        onAddStop={onAddStop && (({ lat, lng, name }) => onAddStop({ lat, lng, name }))}
      />
      <Section title={t('route.more')}>
        {actions}
        <StepsRow steps={directions.steps} />
        <ExportRow name={name} directions={directions} />
        <FuelBasis />
      </Section>
    </View>
  );
}

export function RouteBodySkeleton(): ReactNode {
  return (
    <Loading>
      <Skeleton height={56} />
      <Skeleton height={112} />
    </Loading>
  );
}

const styles = StyleSheet.create({ body: { gap: space.xl }, measures: { gap: space.md } });
