import { webAppUrl } from '../api/serverUrl';
import { shareLink } from '../device/shareLink';
import { i18n } from '../i18n/i18n';
import { toast } from '../ui/toast';

export async function shareRoute(id: string, title: string): Promise<void> {
  const outcome = await shareLink(title, `${webAppUrl}/routes/${id}`).catch(() => toast(i18n.t('route.shareFailed')));
  if (outcome === 'copied') toast(i18n.t('route.linkCopied'));
}
