/** Markup built by `html`. The class is not exported, so a plain string cannot pass as markup. */
class SafeHtml {
  constructor(readonly markup: string) {}
}

export type { SafeHtml };

type HtmlValue = SafeHtml | string | number | false | null | undefined | readonly HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (value === false || value === null || value === undefined) return "";
  return escapeText(String(value));
}

/**
 * A tagged template that escapes every interpolated value except nested `html` results. Arrays are
 * concatenated, and false, null and undefined render nothing.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index])).join(""),
  );
}
