import { POST_LINK_SEGMENT } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import { ApiError } from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';

/** Serves the files with which iOS and Android verify that the app may open post links. */
export function registerAssociationRoutes(
  server: Server,
  { appBundleId, appleTeamId, androidCertSha256 }: Config,
): void {
  server.get(
    '/.well-known/apple-app-site-association',
    {
      schema: { summary: 'Get the association file for iOS universal links' },
      config: { access: 'public', success: [200, 'object'] },
    },
    () => {
      if (appleTeamId === undefined) throw new ApiError('not_found', 'APPLE_TEAM_ID is not set');
      const appIDs = [`${appleTeamId}.${appBundleId}`];
      return {
        applinks: { details: [{ appIDs, components: [{ '/': `/${POST_LINK_SEGMENT}/*` }] }] },
      };
    },
  );

  server.get(
    '/.well-known/assetlinks.json',
    {
      schema: { summary: 'Get the association file for Android app links' },
      config: { access: 'public', success: [200, 'array'] },
    },
    () => {
      if (androidCertSha256.length === 0) {
        throw new ApiError('not_found', 'ANDROID_CERT_SHA256 is not set');
      }
      const target = {
        namespace: 'android_app',
        package_name: appBundleId,
        sha256_cert_fingerprints: androidCertSha256.map((fingerprint) => fingerprint.toUpperCase()),
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  );
}
