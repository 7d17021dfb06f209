import type { RouteDetail } from '@scenic/core/routes/route';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';
import { PublishSheet } from './PublishSheet';
import { shareRoute } from './shareRoute';
import { useTies } from './useTies';

/** A private route has no link that others could open, so sharing one starts by making its public copy. */
export function ShareRouteButton({ route }: { route: RouteDetail }): ReactNode {
  const { t } = useTranslation();
  const ties = useTies(route.id);
  const [isPublishing, setPublishing] = useState(false);

  function share() {
    if (!ties?.mine) return void shareRoute(route.id, route.name);
    const openId = ties.mine.publicId ?? ties.mine.originId;
    // The owner's own name for it stays private.
    if (openId) void shareRoute(openId, t('account.product'));
    else setPublishing(true);
  }

  return (
    <>
      <IconButton
        kind="floating"
        icon={Share2}
        label={t('route.share')}
        disabled={route.source === 'user' && !ties}
        onPress={share}
      />
      {isPublishing && <PublishSheet route={route} onClose={() => setPublishing(false)} />}
    </>
  );
}
