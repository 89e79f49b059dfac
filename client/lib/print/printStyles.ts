import { html } from "./html";

// The layout uses tables and borders only: WebKit does not print CSS columns reliably, and
// printers drop backgrounds. The paper size comes from the print job.
export const PRINT_STYLES = html`<style>
  @page {
    margin: 36pt;
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font:
        7.5pt "Helvetica Neue",
        Roboto,
        Arial,
        sans-serif;
      color: #444;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      9pt/1.2 "Helvetica Neue",
      Roboto,
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: #000;
    background: #fff;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  header {
    margin-bottom: 8pt;
  }
  .masthead {
    display: flex;
    justify-content: space-between;
    gap: 12pt;
    font-size: 8pt;
    color: #444;
  }
  h1 {
    margin-top: 3pt;
    font-size: 19pt;
    line-height: 1.15;
    letter-spacing: -0.2pt;
  }
  .subtitle {
    margin-top: 2pt;
    font-size: 11.5pt;
  }
  .label,
  thead th {
    font-size: 7.5pt;
    font-weight: 700;
    letter-spacing: 0.4pt;
    text-transform: uppercase;
    color: #444;
  }
  .multiline {
    white-space: pre-line;
  }
  .muted {
    font-weight: 400;
    color: #444;
  }
  .tag {
    padding: 0 3pt;
    border: 1pt solid #000;
    border-radius: 2pt;
    font-size: 7.5pt;
    font-weight: 700;
    text-transform: uppercase;
    white-space: nowrap;
  }
  .alert {
    display: flex;
    align-items: baseline;
    gap: 8pt;
    margin-bottom: 6pt;
    padding: 5pt 8pt;
    border: 2pt solid #000;
    border-radius: 4pt;
    font-size: 11.5pt;
    font-weight: 700;
  }
  .alert .label {
    flex: none;
    color: #000;
  }
  .facts {
    display: flex;
    margin-bottom: 6pt;
    border: 0.75pt solid #777;
    border-radius: 4pt;
    break-inside: avoid;
  }
  .facts > div {
    flex: 1;
    padding: 4pt 8pt;
  }
  .facts > div + div {
    border-left: 0.75pt solid #777;
  }
  .facts.large dd {
    font-size: 12pt;
    font-weight: 700;
  }
  table {
    width: 100%;
    margin-top: 10pt;
    border-spacing: 0;
    table-layout: fixed;
  }
  tr,
  li {
    break-inside: avoid;
  }
  th,
  td {
    padding: 1pt 6pt 1pt 0;
    border-bottom: 0.5pt solid #ccc;
    text-align: left;
    vertical-align: baseline;
  }
  thead th {
    border-bottom: 1pt solid #000;
  }
  thead .running-title {
    letter-spacing: 0;
    text-transform: none;
  }
  th:last-child,
  td:last-child {
    padding-right: 0;
  }
  h2,
  .group th {
    padding: 6pt 0 1.5pt;
    border-bottom: 1pt solid #000;
    font-size: 10pt;
  }
  h2,
  .group {
    break-after: avoid;
  }
  .grouped thead th {
    padding-bottom: 2pt;
    border-bottom: 0;
  }
  .roomy td {
    padding-top: 2pt;
    padding-bottom: 2pt;
  }
  .compact {
    font-size: 8.5pt;
  }
  .count {
    font-weight: 700;
    text-align: center;
  }
  .number {
    text-align: right;
  }
  .checkbox {
    display: inline-block;
    width: 10pt;
    height: 10pt;
    border: 0.75pt solid #000;
    border-radius: 2pt;
    line-height: 9pt;
    text-align: center;
    vertical-align: top;
  }
  .source {
    display: inline-block;
    min-width: 50%;
    padding-right: 6pt;
  }
  .checkbox-cell {
    vertical-align: top;
  }
  .side-by-side {
    display: flex;
    align-items: flex-start;
    gap: 18pt;
  }
  .side-by-side > * {
    flex: 1;
  }
  ol {
    padding-left: 20pt;
  }
  li,
  .paragraph {
    padding-top: 2pt;
  }
  li::marker {
    font-weight: 700;
  }
</style>`;
