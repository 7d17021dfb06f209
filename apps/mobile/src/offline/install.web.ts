import { webAppUrl } from '../api/serverUrl';
import { i18n } from '../i18n/i18n';
import { toast } from '../ui/toast';

/** The first screen and its map get the connection to themselves. */
const AFTER_START_MS = 4000;
/** Later the driver may be on the road, and the offer keeps until the next start. */
const OFFER_WITHIN_MS = 30_000;

/** A new build waits, so that an open page keeps the files of its own. */
function offerUpdate(waiting: ServiceWorker): void {
  if (performance.now() > OFFER_WITHIN_MS) return;
  function update() {
    navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage({ type: 'SKIP_WAITING' });
  }
  toast(i18n.t('offline.update.ready'), { label: i18n.t('offline.update.action'), onPress: update });
}

async function register(): Promise<void> {
  const registration = await navigator.serviceWorker.register(`${webAppUrl}/sw.js`, { scope: webAppUrl });
  const offerIfWaiting = () => registration.active && registration.waiting && offerUpdate(registration.waiting);
  const watchInstall = () => registration.installing?.addEventListener('statechange', offerIfWaiting);
  registration.addEventListener('updatefound', watchInstall);
  watchInstall();
  offerIfWaiting();
}

/** Keeps the app's own files in the browser. That takes HTTPS or localhost; elsewhere the app runs as a plain page. */
export function installApp(): void {
  if (!__DEV__) setTimeout(() => void register().catch(() => undefined), AFTER_START_MS);
}
