/** Markup that is safe to print. Only the `html` tag creates it. */
export interface Html {
  readonly source: string;
}

/** `false` and `undefined` print nothing. */
export type HtmlContent = Html | string | number | false | undefined | readonly HtmlContent[];

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function html(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return { source: literals.map((literal, index) => literal + serializeContent(values[index])).join('') };
}

/** Keeps the line breaks and spaces of `text`, and keeps its direction from reordering the text around it. */
export function renderUserText(text: HtmlContent): Html {
  return html`<bdi>${text}</bdi>`;
}

function serializeContent(content: HtmlContent): string {
  if (content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
