import type { RouteDetail } from '@scenic/core/routes/route';
import MapPlus from 'lucide-react-native/icons/map-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { FuelBasis } from './FuelBasis';
import { InstallCommand } from './InstallCommand';
import { RouteAbout } from './RouteAbout';
import { RouteFigures } from './RouteFigures';

/** What is known of a curated route before its roads are: enough to decide on the trip, and how to get the map. */
export function MissingMapBody({ route }: { route: RouteDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RouteFigures
        isRough
        lengthKm={route.lengthKm}
        durationS={route.durationMin && route.durationMin * 60}
        ascentM={null}
      />
      <RouteAbout route={route} />
      <Banner icon={MapPlus} title={t('route.noMap.title')} text={t('route.noMap.text')}>
        {route.mapRegion !== null && (
          <>
            <Text variant="small">{t('route.noMap.command')}</Text>
            <InstallCommand region={route.mapRegion} />
          </>
        )}
      </Banner>
      <FuelBasis />
    </>
  );
}
