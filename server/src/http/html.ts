export interface Markup {
  readonly source: string;
}

type Content = Markup | Markup[] | string | number | false | null;

function serializeContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every value except other `Markup`, and omits null and false. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const raw = literals.map((literal) => literal.replace(/\s+/g, ' '));
  return { source: String.raw({ raw }, ...values.map(serializeContent)) };
}
