/** Markup that `html` inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | undefined | HtmlValue[];

function renderValue(value: HtmlValue = ''): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated string, for text and quoted attributes. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: parts }, ...values.map(renderValue)) };
}
