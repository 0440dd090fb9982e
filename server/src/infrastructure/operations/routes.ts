import type { CommunityConfig } from '@quadwire/contract';

import type { Server } from '../http/server';
import type { Services } from '../services';

export function registerOperationsRoutes(
  server: Server,
  { config, pool, pushSender }: Services,
): void {
  server.get(
    '/health',
    {
      schema: { summary: 'Check that the server reaches its database' },
      config: { access: 'public', success: [200, 'object'] },
    },
    async () => {
      await pool.query('select 1');
      return { status: 'ok' };
    },
  );

  server.get(
    '/config',
    {
      schema: { summary: "Get the community's public settings" },
      config: { access: 'public', success: [200, 'CommunityConfig'] },
    },
    (): CommunityConfig => ({
      communityName: config.communityName,
      contactEmail: config.contactEmail,
      allowedEmailDomains: config.allowedEmailDomains,
      isPushEnabled: pushSender !== null,
      timeZone: config.communityTimeZone ?? null,
      publicUrl: config.publicUrl,
      minimumAppVersion: config.minimumAppVersion ?? null,
      appStoreUrl: config.appStoreUrl ?? null,
      playStoreUrl: config.playStoreUrl ?? null,
    }),
  );

  server.get(
    '/openapi.json',
    {
      schema: { summary: 'Get this OpenAPI document' },
      config: { access: 'public', success: [200, 'object'] },
    },
    () => server.swagger(),
  );
}
