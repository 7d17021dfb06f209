import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RouteCard } from '../discover/RouteCard';
import type { SavedRoute } from '../offline/saved/savedRoutes';
import { space } from '../theme/tokens';

export function SavedRouteCards({ routes }: { routes: SavedRoute[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.cards}>
      {routes.map((route) => (
        <RouteCard key={route.id} route={route} mark={t(route.isPublic ? 'library.public' : 'library.private')} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { marginHorizontal: -space.lg } });
