export interface ReceiptRow {
  label: string;
  value: string;
}

/** A bill as finished text, so that the screen and the PDF show the same words and figures. */
export interface Receipt {
  title: string;
  storeName: string;
  storeAddress: string;
  /** `null` for an issued bill. */
  statusLabel: string | null;
  details: ReceiptRow[];
  lines: (ReceiptRow & { detail: string })[];
  subtotals: ReceiptRow[];
  total: ReceiptRow;
  footer: string;
}

const RECEIPT_STYLES = `
  @page { margin: 36px; }
  body { max-width: 480px; margin: 0 auto; color: #1A1714; font: 14px/1.4 -apple-system, Roboto, sans-serif; }
  header, footer { padding: 20px 0; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 0 0 4px; font-size: 24px; }
  p { margin: 0; }
  small, footer, .address { color: #6B645A; }
  .status { margin-top: 12px; color: #B42318; font-weight: 700; letter-spacing: 2px; text-transform: uppercase; }
  section { padding: 10px 0; border-top: 1px dashed #6B645A; }
  .row { display: flex; justify-content: space-between; gap: 16px; padding: 5px 0; break-inside: avoid; }
  .label { overflow-wrap: anywhere; }
  .value { white-space: nowrap; font-variant-numeric: tabular-nums; }
  .total { font-size: 20px; font-weight: 700; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderRow({ label, value, detail }: ReceiptRow & { detail?: string }): string {
  const detailHtml = detail === undefined ? '' : `<br><small>${escapeHtml(detail)}</small>`;
  return `<div class="row">
    <span class="label">${escapeHtml(label)}${detailHtml}</span>
    <span class="value">${escapeHtml(value)}</span>
  </div>`;
}

/** Returns the page that is printed to PDF. Every value is escaped, so users' text stays text. */
export function renderReceiptHtml(receipt: Receipt): string {
  const { statusLabel } = receipt;
  return `<!DOCTYPE html>
<html>
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(receipt.title)}</title>
  <style>${RECEIPT_STYLES}</style>
</head>
<body>
  <header>
    <h1>${escapeHtml(receipt.storeName)}</h1>
    <p class="address">${escapeHtml(receipt.storeAddress)}</p>
    ${statusLabel === null ? '' : `<p class="status">${escapeHtml(statusLabel)}</p>`}
  </header>
  <section>${receipt.details.map(renderRow).join('')}</section>
  <section>${receipt.lines.map(renderRow).join('')}</section>
  <section>${receipt.subtotals.map(renderRow).join('')}</section>
  <section class="total">${renderRow(receipt.total)}</section>
  <footer>${escapeHtml(receipt.footer)}</footer>
</body>
</html>`;
}
