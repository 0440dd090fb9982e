import { getPolicyDocument, POLICY_NAMES } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import { html, type Html } from '../../infrastructure/html';

/** Returns a complete HTML document with `title` as the heading above `content`. */
export function renderLayout(config: Config, title: string, content: Html): string {
  const tagline = `What's happening at ${config.communityName}`;
  const policyLinks = POLICY_NAMES.map(
    (name) => html`<a href="/${name}">${getPolicyDocument(name, config).title}</a>`,
  );
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="#0C1015" />
        <meta name="description" property="og:description" content="${tagline}" />
        <meta property="og:site_name" content="Quadwire" />
        <meta property="og:title" content="${title}" />
        <title>${title} · Quadwire</title>
        <link rel="icon" href="/assets/icon.svg" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        <header>
          <a class="brand" href="/">
            <img src="/assets/icon.svg" alt="" width="72" height="72" />
            Quadwire
          </a>
          <p>${tagline}</p>
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          <nav>${policyLinks} <a href="mailto:${config.contactEmail}">Contact</a></nav>
        </footer>
      </body>
    </html>`;
  return document.markup;
}
