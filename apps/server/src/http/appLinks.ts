import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';

/** A phone opens this server's links in the app only if the server names that app in these files. */
export function addAppLinks(app: FastifyInstance, { settings }: Services): void {
  const { SCENIC_IOS_APP_ID: appId, SCENIC_ANDROID_APP: android } = settings;
  if (appId) {
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [appId], components: [{ '/': '/app/*' }] }] },
    }));
  }
  if (android) {
    const [name, ...fingerprints] = android;
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: name, sha256_cert_fingerprints: fingerprints },
      },
    ]);
  }
}
