import { Router } from 'express';
import type { Settings } from '../settings';

/** The files by which iOS and Android learn that the phone app may use this site's passkeys. */
export function associationRoutes(settings: Settings): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_req, res) => {
    res.json({ webcredentials: { apps: settings.IOS_APP_IDS } });
  });

  router.get('/.well-known/assetlinks.json', (_req, res) => {
    const link = {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: settings.ANDROID_PACKAGE,
        sha256_cert_fingerprints: settings.ANDROID_CERT_FINGERPRINTS,
      },
    };
    res.json(settings.ANDROID_PACKAGE ? [link] : []);
  });

  return router;
}
