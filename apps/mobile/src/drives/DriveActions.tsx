import type { Drive } from '@scenic/core/drives/contract';
import { useQuery } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queries } from '../api/client';
import { openComposer } from '../feed/openComposer';
import { useTies } from '../library/useTies';
import { RatingStars } from '../opinions/RatingStars';
import { ExportRow } from '../route/ExportRow';
import { FailureBanner } from '../ui/FailureBanner';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function Rating({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const id = useTies(routeId)?.mine?.originId ?? routeId;
  const { data: opinions } = useQuery(queries.opinions.get.queryOptions({ input: { id } }));
  if (!opinions) return null;
  return (
    <Section title={t('drives.rate')}>
      <RatingStars id={id} myStars={opinions.myStars} />
    </Section>
  );
}

/** What is shared or exported is the road that was driven, without its times and speeds. */
export function DriveActions({ drive: { id, routeId, name: ownName } }: { drive: Drive }): ReactNode {
  const { t } = useTranslation();
  const { data: directions, error } = useQuery(queries.drives.directions.queryOptions({ input: { id } }));
  const name = ownName || t('drives.free');
  return (
    <>
      {routeId && <Rating routeId={routeId} />}
      {directions ? (
        <View>
          <ListRow
            opens
            icon={Send}
            title={t('feed.share')}
            subtitle={t('drives.shareHint')}
            onPress={() => openComposer({ line: directions })}
          />
          <ExportRow name={name} directions={directions} />
        </View>
      ) : (
        <FailureBanner error={error} />
      )}
    </>
  );
}
