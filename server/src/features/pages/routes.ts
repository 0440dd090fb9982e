import helmet from '@fastify/helmet';
import { POLICY_NAMES, POST_LINK_SEGMENT } from '@quadwire/contract';
import type { FastifyContextConfig } from 'fastify';

import type { Config } from '../../infrastructure/config';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import type { Server } from '../../infrastructure/http/server';
import { idField } from '../../infrastructure/http/validation';
import type { Services } from '../../infrastructure/services';
import { renderHomePage, renderInvalidLinkPage, renderSharePage } from './app-link-pages';
import { loadAssets } from './assets';
import { registerAssociationRoutes } from './association-routes';
import { renderPolicyPage } from './policy-page';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';
const PAGE_CONFIG: FastifyContextConfig = { access: 'public', success: [200, 'text/html'] };

const CONTENT_SECURITY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'"],
};

async function registerBrowserRoutes(server: Server, config: Config): Promise<void> {
  await server.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_DIRECTIVES },
    // The subdomains of PUBLIC_URL may belong to other services of the university.
    strictTransportSecurity: { includeSubDomains: false },
  });

  server.get(
    '/',
    { schema: { summary: 'Show the page that leads to the app' }, config: PAGE_CONFIG },
    (_request, reply) => reply.type(HTML_CONTENT_TYPE).send(renderHomePage(config)),
  );

  for (const name of POLICY_NAMES) {
    server.get(
      `/${name}`,
      { schema: { summary: `Show the ${name} page` }, config: PAGE_CONFIG },
      (_request, reply) => reply.type(HTML_CONTENT_TYPE).send(renderPolicyPage(config, name)),
    );
  }

  server.get<{ Params: { id: string } }>(
    `/${POST_LINK_SEGMENT}/:id`,
    { schema: { summary: 'Show the page of a shared link' }, config: PAGE_CONFIG },
    ({ params }, reply) => {
      reply.type(HTML_CONTENT_TYPE).header('x-robots-tag', 'noindex');
      return idField.isValidSync(params.id)
        ? reply.send(renderSharePage(config, params.id))
        : reply.code(404).send(renderInvalidLinkPage(config));
    },
  );

  const assets = await loadAssets();
  server.get<{ Params: { name: string } }>(
    '/assets/:name',
    {
      schema: { summary: "Get the pages' style sheet, icon or a font" },
      config: { access: 'public', success: [200, '*/*'] },
    },
    ({ params }, reply) => {
      const asset = assets.get(params.name);
      if (asset === undefined) throw createNotFoundError('asset', params.name);
      reply.type(asset.contentType).header('cache-control', 'public, max-age=86400');
      return reply.send(asset.content);
    },
  );
}

export function registerPageRoutes(server: Server, { config }: Services): void {
  registerAssociationRoutes(server, config);
  // helmet rebuilds its headers for each request, so its scope is the routes that browsers render.
  server.register((scope: Server) => registerBrowserRoutes(scope, config));
}
