import { APP_SCHEME, POST_LINK_SEGMENT } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import { html, type Html } from '../../infrastructure/html';
import { renderLayout } from './layout';

function renderInstallHelp({ appStoreUrl, playStoreUrl, contactEmail }: Config): Html {
  if (appStoreUrl === undefined && playStoreUrl === undefined) {
    return html`<p>Ask <a href="mailto:${contactEmail}">${contactEmail}</a> how to get it.</p>`;
  }
  return html`
    <p>Install it, then sign in with your university e-mail address.</p>
    <div class="actions">
      ${appStoreUrl && html`<a class="button" href="${appStoreUrl}">App Store</a>`}
      ${playStoreUrl && html`<a class="button" href="${playStoreUrl}">Google Play</a>`}
    </div>
  `;
}

function renderAppLinkPage(config: Config, title: string, text: string, appPath = ''): string {
  const content = html`
    <p>${text}</p>
    <div class="actions">
      <a class="button primary" href="${APP_SCHEME}://${appPath}">Open in Quadwire</a>
    </div>
    <section>
      <h2>Don't have the app yet?</h2>
      ${renderInstallHelp(config)}
    </section>
  `;
  return renderLayout(config, title, content);
}

export function renderHomePage(config: Config): string {
  const text = 'Catch up on news and events from around campus, and post your own.';
  return renderAppLinkPage(config, 'Your campus, in one feed', text);
}

/** Reads no post, so the page cannot reveal even whether `postId` exists. */
export function renderSharePage(config: Config, postId: string): string {
  const text = `Posts are for members of ${config.communityName}. Read this one in the app on your phone.`;
  const appPath = `${POST_LINK_SEGMENT}/${postId}`;
  return renderAppLinkPage(config, 'Someone shared a post with you', text, appPath);
}

export function renderInvalidLinkPage(config: Config): string {
  const text = 'Part of it may have been lost when it was copied. Ask for the link again.';
  return renderAppLinkPage(config, "This link doesn't look right", text);
}
