import { markup, type Markup, type MarkupValue } from './markup';

export function renderHeading(title: string, caption: string | null): Markup {
  return markup`<div class="heading"><h2>${title}</h2>${caption !== null && markup`<p>${caption}</p>`}</div>`;
}

/** Renders a section that moves to the next page whole. WebKit cannot keep only a heading with what follows it. */
export function renderSection(title: string, caption: string | null, body: MarkupValue): Markup {
  return markup`<section class="unbroken">${renderHeading(title, caption)}${body}</section>`;
}

export function renderEmptySection(title: string, reason: string): Markup {
  return renderSection(title, null, markup`<p class="secondary">${reason}</p>`);
}

/** The header repeats on each page that the table continues on. */
export function renderTable(className: string, headers: readonly string[], rows: readonly MarkupValue[][]): Markup {
  return markup`<table class="${className}">
    <thead><tr>${headers.map((header) => markup`<th>${header}</th>`)}</tr></thead>
    <tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
  </table>`;
}

/** Renders labelled values side by side. */
export function renderFacts(facts: readonly { label: string; value: MarkupValue }[]): Markup {
  const items = facts.map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return markup`<dl class="facts">${items}</dl>`;
}
