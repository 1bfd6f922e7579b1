import { escape as escapeHtml } from 'html-escaper';

import type { DocumentLine, InvoiceDocument, LabelledText } from './invoiceDocument';
import type { PaperFormat } from './paperFormat';

// The `lang` attribute selects the Japanese or Chinese forms of the system's fallback font.
const STYLES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    color: #121212;
    font: 10pt/1.45 -apple-system, 'Helvetica Neue', Roboto, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: break-word;
    -webkit-text-size-adjust: 100%;
  }
  p, .description { white-space: pre-line; }
  header, .parties { display: flex; justify-content: space-between; gap: 28pt; }
  header > :first-child, .parties > :first-child { flex: 1; min-width: 0; }
  header { padding-bottom: 22pt; }
  h1 { font-size: 26pt; line-height: 1.1; letter-spacing: -0.02em; }
  h2, th, dt { color: #646464; font-size: 8.5pt; font-weight: 600; }
  h2 { margin-bottom: 3pt; break-after: avoid; }
  .name { font-size: 13pt; font-weight: 700; margin-bottom: 2pt; }
  .muted { color: #4d4d4d; }
  .heading { text-align: right; }
  .number { margin-top: 3pt; color: #4d4d4d; font-size: 12pt; }
  .stamp { display: inline-block; margin-top: 6pt; padding: 2pt 9pt; border: 1.2pt solid; border-radius: 4pt; font-weight: 700; }
  .parties { padding: 18pt 0 26pt; border-top: 0.5pt solid #d8d8d8; }
  dl { display: flex; gap: 24pt; text-align: right; white-space: nowrap; }
  dd { margin-top: 3pt; font-weight: 600; }
  table { width: 100%; border-collapse: collapse; }
  tr, footer, section { break-inside: avoid; page-break-inside: avoid; }
  th, td { padding: 6pt 0 6pt 18pt; text-align: right; vertical-align: top; white-space: nowrap; }
  th { border-bottom: 1.2pt solid #121212; }
  td { border-bottom: 0.5pt solid #d8d8d8; }
  .description { width: 100%; max-width: 0; padding-left: 0; text-align: left; }
  .totals { display: table; min-width: 46%; margin: 10pt 0 26pt auto; }
  .totals p { display: flex; justify-content: space-between; gap: 24pt; padding: 3pt 0; white-space: nowrap; }
  .totals .total { margin-top: 5pt; padding-top: 8pt; border-top: 1.2pt solid #121212; font-size: 13pt; font-weight: 700; }
  section { margin-top: 14pt; }
`;

/** `number` is digits only, so it is safe in a CSS string. */
function renderPageRule(number: string, { width, height, margin }: PaperFormat): string {
  const footerStyle = 'color: #646464; font: 8pt sans-serif;';
  return `@page {
    size: ${width}pt ${height}pt;
    margin: ${margin}pt;
    @bottom-left { content: '${number}'; ${footerStyle} }
    @bottom-right { content: counter(page) ' / ' counter(pages); ${footerStyle} }
  }`;
}

/** All text enters the body through this function, which escapes it. */
function renderText(tag: string, text: string, className = ''): string {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

function renderLine(tag: 'th' | 'td', line: DocumentLine): string {
  const figures = [line.quantity, line.unitPrice, line.amount].map((text) => renderText(tag, text));
  return `<tr>${renderText(tag, line.description, 'description')}${figures.join('')}</tr>`;
}

function renderTotal({ label, text }: LabelledText, className: 'muted' | 'total'): string {
  return `<p class="${className}">${renderText('span', label)}${renderText('span', text)}</p>`;
}

function renderDate({ label, text }: LabelledText): string {
  return `<div>${renderText('dt', label)}${renderText('dd', text)}</div>`;
}

function renderSection({ label, text }: LabelledText): string {
  return `<section>${renderText('h2', label)}${renderText('p', text)}</section>`;
}

function renderParty({ name, details }: InvoiceDocument['issuer']): string {
  return renderText('p', name, 'name') + renderText('p', details, 'muted');
}

/** Returns a self-contained page: it has no script and loads nothing. */
export function renderInvoiceHtml(invoice: InvoiceDocument, paper: PaperFormat): string {
  return `<!DOCTYPE html>
<html lang="${invoice.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(`${invoice.title} ${invoice.number}`)}</title>
  <style>${renderPageRule(invoice.number, paper)}${STYLES}</style>
</head>
<body>
  <header>
    <div>${renderParty(invoice.issuer)}</div>
    <div class="heading">
      ${renderText('h1', invoice.title)}
      ${invoice.number && renderText('p', invoice.number, 'number')}
      ${invoice.stamp && renderText('p', invoice.stamp, 'stamp')}
    </div>
  </header>
  <div class="parties">
    <div>${renderText('h2', invoice.client.label)}${renderParty(invoice.client)}</div>
    <dl>${invoice.dates.map(renderDate).join('')}</dl>
  </div>
  <table>
    <thead>${renderLine('th', invoice.columns)}</thead>
    <tbody>${invoice.lines.map((line) => renderLine('td', line)).join('')}</tbody>
  </table>
  <footer>
    <div class="totals">
      ${invoice.subtotals.map((row) => renderTotal(row, 'muted')).join('')}
      ${renderTotal(invoice.total, 'total')}
    </div>
    ${invoice.sections.map(renderSection).join('')}
  </footer>
</body>
</html>`;
}
