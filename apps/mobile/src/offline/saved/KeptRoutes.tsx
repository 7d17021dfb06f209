import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedRouteCards } from '../../library/SavedRouteCards';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { handDeviceTo } from '../keepOffline';
import { useSavedRoutes } from './savedRoutes';

/** For a driver whose session has run out, perhaps far from any signal. */
export function KeptRoutes(): ReactNode {
  const { t } = useTranslation();
  const routes = useSavedRoutes((saved) => saved.routes);
  if (routes.length === 0) return null;
  return (
    <Section title={t('library.title')} hint={t('offline.expired.hint')}>
      <SavedRouteCards routes={routes} />
      <Button kind="link" label={t('offline.expired.remove')} onPress={() => handDeviceTo(null)} />
    </Section>
  );
}
