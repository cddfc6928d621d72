/** Markup that is safe to print. Only the `html` tag makes it. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup;
type Part = Html | string | number | null | undefined | false | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  if (part == null || part === false) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value is text, unless it came from this tag too. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(strings.map((text, index) => text + render(parts[index])).join(''));
}

export function printablePage(title: string, body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          body {
            font:
              12px/1.45 system-ui,
              sans-serif;
            color: black;
            margin: 24px;
          }
          h1 {
            font-size: 20px;
            margin: 0 0 4px;
          }
          p {
            white-space: pre-line;
          }
          table {
            width: 100%;
            border-collapse: collapse;
            margin-top: 16px;
          }
          th,
          td {
            padding: 6px 8px;
            border-bottom: 1px solid silver;
            text-align: left;
            overflow-wrap: anywhere;
          }
          tr {
            break-inside: avoid;
          }
          .number {
            text-align: right;
            white-space: nowrap;
          }
          section + section {
            break-before: page;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
