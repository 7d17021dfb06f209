import { useNavigation } from '@react-navigation/native';
import type { DriveItem } from '@scenic/core/drives/contract';
import { decodePolyline } from '@scenic/core/geo/polyline';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Route from 'lucide-react-native/icons/route';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../api/client';
import { byCursor } from '../api/paging';
import { useFormat } from '../i18n/i18n';
import { boundsAround } from '../map/geometry';
import type { MapLine } from '../map/mapProps';
import { MapView } from '../map/MapView';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { MapSheetLayout } from '../ui/MapSheetLayout';
import { Notice } from '../ui/Notice';
import { BackButton } from '../ui/Screen';
import { SheetHeading } from '../ui/SheetHeading';
import { SheetScroll } from '../ui/SheetScroll';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function DriveRow({ id, name, startedAt, distanceKm, ascentM, overviewPolyline }: DriveItem): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const shape = useMemo(() => ({ overviewPolyline, markers: [] }), [overviewPolyline]);
  const figures = [format.distance(distanceKm * 1000), ascentM !== null && `↑\u00A0${format.height(ascentM)}`];
  return (
    <Touchable role="button" style={styles.row} onPress={() => navigation.navigate('Drive', { driveId: id })}>
      <RouteThumbnail route={shape} size={72} />
      <View style={styles.text}>
        <Text variant="heading">{name || t('drives.free')}</Text>
        <Text variant="small" face="italic" color="inkSoft">
          {format.date(Date.parse(startedAt))}
        </Text>
        <Text variant="small">{figures.filter(Boolean).join(' · ')}</Text>
      </View>
    </Touchable>
  );
}

/** Every road that was driven on one map, over the list of drives. */
export function RoadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: roads } = useQuery(queries.portfolio.roads.queryOptions());
  const drives = useInfiniteQuery(
    queries.drives.list.infiniteOptions({ input: (cursor: string | undefined) => ({ cursor }), ...byCursor }),
  );
  const { lines, fit } = useMemo(() => {
    const all = (roads?.polylines ?? []).map((line, i): MapLine => ({
      id: String(i),
      kind: 'overview',
      points: decodePolyline(line),
    }));
    return { lines: all, fit: boundsAround(all.flatMap(({ points }) => points)) };
  }, [roads]);
  const discover = {
    label: t('common.tabs.discover'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
  };

  return (
    <MapSheetLayout
      controls={<BackButton kind="floating" />}
      map={(insets) => <MapView insets={insets} lines={lines} fit={fit} />}
      header={<SheetHeading legend={t('portfolio.roads.hint')} title={t('portfolio.roads.title')} />}
    >
      <SheetScroll>
        <View>
          <Loaded query={drives}>
            {({ pages }) =>
              pages[0].items.length === 0 ? (
                <Notice
                  icon={Route}
                  title={t('portfolio.roads.none')}
                  text={t('portfolio.roads.noneText')}
                  action={discover}
                />
              ) : (
                pages.flatMap(({ items }) => items).map((drive) => <DriveRow key={drive.id} {...drive} />)
              )
            }
          </Loaded>
          {drives.hasNextPage && (
            <Button label={t('common.showMore')} busy={drives.isFetchingNextPage} onPress={drives.fetchNextPage} />
          )}
        </View>
      </SheetScroll>
    </MapSheetLayout>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  text: { flex: 1 },
}));
