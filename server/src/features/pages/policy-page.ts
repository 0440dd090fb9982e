import { getPolicyDocument, type PolicyName } from '@quadwire/contract';

import type { Config } from '../../infrastructure/config';
import { html, type Html } from '../../infrastructure/html';
import { renderLayout } from './layout';

function renderParagraph(text: string, contactEmail: string): Html {
  const contactLink = html`<a href="mailto:${contactEmail}">${contactEmail}</a>`;
  const [firstPart, ...otherParts] = text.split(contactEmail);
  return html`<p>${[firstPart, otherParts.map((part) => [contactLink, part])]}</p>`;
}

export function renderPolicyPage(config: Config, name: PolicyName): string {
  const { title, introduction, sections } = getPolicyDocument(name, config);
  const renderedSections = sections.map(
    ({ heading, paragraphs }) => html`
      <section>
        <h2>${heading}</h2>
        ${paragraphs.map((text) => renderParagraph(text, config.contactEmail))}
      </section>
    `,
  );
  const content = html`
    <p>${introduction}</p>
    ${renderedSections}
  `;
  return renderLayout(config, title, content);
}
