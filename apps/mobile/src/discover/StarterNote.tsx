import { useQuery } from '@tanstack/react-query';
import MapPlus from 'lucide-react-native/icons/map-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queries } from '../api/client';
import { InstallCommand } from '../route/InstallCommand';
import { Banner } from '../ui/Banner';

const EXAMPLE_REGION = 'andorra';

export function StarterNote(): ReactNode {
  const { t } = useTranslation();
  const { data: map } = useQuery(queries.maps.installed.queryOptions());
  if (!map?.isStarter) return null;
  return (
    <Banner icon={MapPlus} color="water" title={t('discover.starter.title')} text={t('discover.starter.text')}>
      <InstallCommand region={EXAMPLE_REGION} />
    </Banner>
  );
}
