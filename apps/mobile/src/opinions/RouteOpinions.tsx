import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { Comments } from '../comments/Comments';
import { useTies } from '../library/useTies';
import { space } from '../theme/tokens';
import { FailureNotice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { ListSkeleton } from '../ui/Skeleton';
import { RatingStars } from './RatingStars';
import { Tags } from './Tags';

export function RouteOpinions({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  // A saved copy is the same road as its original, and that is where others read and write.
  const id = useTies(routeId)?.mine?.originId ?? routeId;
  const { data: opinions, error, refetch } = useQuery(queries.opinions.get.queryOptions({ input: { id } }));
  if (!opinions) return error ? <FailureNotice error={error} onRetry={refetch} /> : <ListSkeleton rows={1} />;
  return (
    <>
      <Section title={t('opinions.title')} gap={space.xs}>
        <RatingStars id={id} myStars={opinions.myStars} />
        <Tags id={id} opinions={opinions} />
      </Section>
      <Comments target={{ targetType: 'route', targetId: id }} />
    </>
  );
}
