const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup that is safe to send. Only `html` makes it, so text can never pass for it. */
class Markup {
  constructor(private readonly source: string) {}

  toString() {
    return this.source;
  }
}
export type Html = Markup;

/** Null, undefined and false leave nothing, which makes `condition && html` work. */
export type Content = Html | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (content === false || content === null || content === undefined) return '';
  return String(content).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? '');
}

/** A template whose values are escaped, as text or inside a quoted attribute. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Html =>
  new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(''));
