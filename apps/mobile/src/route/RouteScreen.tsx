import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteDetail } from '@scenic/core/routes/route';
import { useQuery } from '@tanstack/react-query';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import RouteOff from 'lucide-react-native/icons/route-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queries } from '../api/client';
import { failureOf } from '../api/failure';
import { RouteFeedRows } from '../feed/RouteFeedRows';
import { ScheduleRow } from '../groupDrives/ScheduleRow';
import { OwnerRows } from '../library/OwnerRows';
import { SaveRouteButton } from '../library/SaveRouteButton';
import { ShareRouteButton } from '../library/ShareRouteButton';
import { useSavedRoute } from '../offline/saved/savedRoutes';
import { RouteOpinions } from '../opinions/RouteOpinions';
import { useSettings } from '../settings/settingsStore';
import type { StackParams } from '../shell/screens';
import { space } from '../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { MapSheetFormLayout } from '../ui/MapSheetFormLayout';
import { FailureNotice, Notice } from '../ui/Notice';
import { BackButton, Screen } from '../ui/Screen';
import { SheetScroll } from '../ui/SheetScroll';
import { Skeleton } from '../ui/Skeleton';
import { useCursor } from './cursor';
import { DriveButtons } from './DriveButtons';
import { MissingMapBody } from './MissingMapBody';
import { RouteAbout } from './RouteAbout';
import { RouteBody, RouteBodySkeleton } from './RouteBody';
import { RouteHeading } from './RouteHeading';
import { RouteMap } from './RouteMap';
import { RoutingFailure } from './RoutingFailure';
import { routingOptionsOf } from './routingOptions';
import { useRouteLine } from './useRouteLine';

export function RouteScreen({
  route: { params },
  navigation,
}: NativeStackScreenProps<StackParams, 'Route'>): ReactNode {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.language);
  const { data, error, refetch } = useQuery(queries.routes.get.queryOptions({ input: { id: params.id, language } }));
  const onDevice = useSavedRoute(params.id);
  const route = data ?? onDevice;
  useEffect(() => navigation.setOptions({ title: route?.name }), [navigation, route?.name]);

  if (route || !error) return <RoutePage key={params.id} route={route} />;
  // An id that the server cannot even read is a broken link too.
  const isMissing = ['NOT_FOUND', 'BAD_REQUEST'].includes(failureOf(error));
  return (
    <Screen title={t('route.title')}>
      {isMissing ? (
        <Notice
          icon={RouteOff}
          title={t('route.missing.title')}
          text={t('route.missing.text')}
          action={{ label: t('route.missing.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }) }}
        />
      ) : (
        <FailureNotice error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}

/** `route` is undefined while it loads. */
function RoutePage({ route }: { route: RouteDetail | undefined }) {
  const { t } = useTranslation();
  const settings = useSettings();
  const cursor = useCursor();
  const { directions, isReversed, isReversing, reverseError, toggleReverse } = useRouteLine(route?.directions ?? null);

  return (
    <MapSheetFormLayout
      map={(insets) =>
        route && <RouteMap directions={directions} landmarks={route.markers} cursor={cursor} insets={insets} />
      }
      controls={
        <>
          <BackButton kind="floating" />
          <View style={styles.spacer} />
          {directions && (
            <IconButton
              kind="floating"
              icon={ArrowRightLeft}
              label={t('route.reverse')}
              busy={isReversing}
              onPress={toggleReverse}
            />
          )}
          {route && <ShareRouteButton route={route} />}
          {route?.navigable && <SaveRouteButton id={route.id} />}
        </>
      }
      header={
        route ? (
          <RouteHeading route={route} isReversed={isReversed} />
        ) : (
          <View style={styles.headingSkeleton}>
            <Skeleton width="70%" height={26} />
            <Skeleton width="50%" height={18} />
          </View>
        )
      }
      footer={
        route &&
        directions && (
          <DriveButtons
            name={route.name}
            routeId={route.id}
            directions={directions}
            options={routingOptionsOf(settings)}
            busy={isReversing}
          />
        )
      }
    >
      <SheetScroll>
        {reverseError !== null && <RoutingFailure error={reverseError} onRetry={toggleReverse} />}
        {!route ? (
          <RouteBodySkeleton />
        ) : directions ? (
          <RouteBody
            routeId={route.id}
            name={route.name}
            directions={directions}
            cursor={cursor}
            about={
              <>
                <RouteAbout route={route} />
                <View>
                  <RouteFeedRows route={route} />
                  <ScheduleRow routeId={route.id} />
                </View>
              </>
            }
          />
        ) : (
          <MissingMapBody route={route} />
        )}
        {route && !directions && <RouteFeedRows route={route} />}
        {route && <OwnerRows route={route} />}
        {route && <RouteOpinions routeId={route.id} />}
      </SheetScroll>
    </MapSheetFormLayout>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1, pointerEvents: 'none' },
  headingSkeleton: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
});
