import type { Report, ReportCell, ReportTable } from './report';
import { REPORT_CSS } from './report-css';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** All text of a report reaches the markup through this function. */
function renderText(tagName: string, text: string): string {
  return `<${tagName}>${escapeHtml(text)}</${tagName}>`;
}

function renderCell([text, detail]: ReportCell): string {
  if (!text && !detail) return '<td><small>—</small></td>';
  return `<td>${renderText('div', text ?? '')}${renderText('small', detail ?? '')}</td>`;
}

function renderTable({ title, columnWidths, rows }: ReportTable): string {
  if (rows.length === 0) return `${renderText('h2', title)}<small>None recorded.</small>`;
  const columns = Object.values(columnWidths).map((width) => `<col style="width: ${width}%">`);
  const headings = Object.keys(columnWidths).map((heading) => renderText('th', heading));
  const bodyRows = rows.map((cells) => `<tr>${cells.map(renderCell).join('')}</tr>`);
  return `${renderText('h2', title)}
    <table>
      <colgroup>${columns.join('')}</colgroup>
      <thead><tr>${headings.join('')}</tr></thead>
      <tbody>${bodyRows.join('')}</tbody>
    </table>`;
}

function renderFacts(facts: Report['facts']): string {
  const items = Object.entries(facts).map(([label, value]) =>
    value ? `<div>${renderText('dt', label)}${renderText('dd', value)}</div>` : '',
  );
  return `<dl>${items.join('')}</dl>`;
}

/** Returns a complete HTML document that has no script and loads no resource. */
export function renderReportHtml(report: Report): string {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    ${renderText('title', `${report.title} – ${report.category}`)}
    <style>${REPORT_CSS}</style>
  </head>
  <body>
    <header>
      <p>${renderText('span', report.category)}${renderText('span', report.dateText)}</p>
      ${renderText('h1', report.title)}
    </header>
    ${renderFacts(report.facts)}
    ${report.warnings.map((warning) => renderText('aside', warning)).join('')}
    ${report.tables.map(renderTable).join('')}
    ${renderText('footer', report.footer)}
  </body>
</html>`;
}
