import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { useIsOnline } from '../api/connection';
import { byCursor } from '../api/paging';
import { THUMBNAIL_SIZE } from '../discover/RouteCard';
import { useSavedRoutes } from '../offline/saved/savedRoutes';
import { Button } from '../ui/Button';
import { FailureNotice, Notice } from '../ui/Notice';
import { ListSkeleton } from '../ui/Skeleton';
import { SavedRouteCards } from './SavedRouteCards';

export function MyRoutes(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    data: routes,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
  } = useInfiniteQuery(
    queries.library.list.infiniteOptions({ input: (cursor: string | undefined) => ({ cursor }), ...byCursor }),
  );
  const isOnline = useIsOnline();
  const onDevice = useSavedRoutes((saved) => saved.routes);
  if ((!routes || !isOnline) && onDevice.length > 0) return <SavedRouteCards routes={onDevice} />;
  if (!routes)
    return error ? (
      <FailureNotice error={error} onRetry={refetch} />
    ) : (
      <ListSkeleton rows={2} pictureSize={THUMBNAIL_SIZE} />
    );
  const items = routes.pages.flatMap((page) => page.items);
  if (items.length === 0) {
    const plan = {
      label: t('library.empty.action'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Planner' }),
    };
    return <Notice icon={Bookmark} title={t('library.empty.title')} text={t('library.empty.text')} action={plan} />;
  }
  return (
    <>
      <SavedRouteCards routes={items} />
      {hasNextPage && <Button label={t('common.showMore')} busy={isFetchingNextPage} onPress={fetchNextPage} />}
    </>
  );
}
