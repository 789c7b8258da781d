import { html } from './html';

// The margin equals the one that the share adapter passes to iOS, which ignores `@page`.
export const reportStyles = html`<style>
  @page {
    margin: 40pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font:
        8pt Helvetica,
        Arial,
        sans-serif;
      color: #526070;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      9.5pt/1.4 Helvetica,
      Arial,
      sans-serif;
    color: #0e1620;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    gap: 12pt;
    align-items: center;
    padding-bottom: 12pt;
    border-bottom: 2pt solid #0e1620;
  }
  header svg {
    flex: none;
  }
  header .title {
    flex: 1;
  }
  header .created {
    flex: none;
    text-align: right;
  }
  h1 {
    font-size: 19pt;
    line-height: 1.2;
  }
  h2 {
    font-size: 12.5pt;
  }
  h3 {
    font-size: 10.5pt;
  }
  section {
    margin-top: 18pt;
  }
  table,
  tr,
  dl,
  .unbroken {
    break-inside: avoid;
  }
  dl,
  .bar {
    break-after: avoid;
  }
  .heading {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 12pt;
    padding-bottom: 4pt;
    border-bottom: 0.75pt solid #0e1620;
    break-inside: avoid;
    break-after: avoid;
  }
  .heading h2 {
    flex: none;
  }
  .heading .caption {
    text-align: right;
  }
  .caption,
  dt,
  th {
    font-size: 8pt;
    font-weight: normal;
    color: #526070;
  }
  dl {
    display: flex;
    flex-wrap: wrap;
  }
  dl div {
    width: 25%;
    padding: 7pt 8pt 0 0;
  }
  dd {
    font-weight: bold;
  }
  .large dd {
    font-size: 17pt;
    line-height: 1.25;
  }
  .paragraph {
    margin-top: 8pt;
  }
  table + .caption {
    break-before: avoid;
  }
  .callout {
    margin-top: 6pt;
    padding: 4pt 9pt;
    border-left: 3pt solid;
    background: #f3f5f8;
    break-inside: avoid;
  }
  .alarm {
    color: #8a5100;
  }
  .fault {
    color: #bb1f17;
  }
  .callout.neutral {
    color: #526070;
  }
  .callout.alarm {
    background: #fff0d1;
  }
  .callout.fault {
    background: #fde7e5;
  }
  .bar {
    height: 8pt;
    margin-top: 6pt;
    border-radius: 4pt;
    background: #e8ecf1;
    overflow: hidden;
  }
  .bar div {
    height: 100%;
    background: #1257d6;
  }
  .bar.alarm div {
    background: #8a5100;
  }
  table {
    width: 100%;
    margin-top: 6pt;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 3pt 0 3pt 8pt;
    border-bottom: 0.5pt solid #dce1e8;
    text-align: left;
    vertical-align: top;
    overflow-wrap: break-word;
  }
  th:first-child,
  td:first-child {
    padding-left: 0;
  }
  .figure {
    text-align: right;
  }
  .items {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    margin-top: 5pt;
    list-style: none;
  }
  .items li {
    display: flex;
    justify-content: space-between;
    gap: 8pt;
    width: 48%;
    padding: 2pt 0;
    border-bottom: 0.5pt solid #dce1e8;
    break-inside: avoid;
  }
  .items .result {
    flex: none;
  }
  .items .fault {
    font-weight: bold;
  }
  .notes-label {
    break-after: avoid;
  }
  .notes {
    margin-top: 0;
    white-space: pre-wrap;
  }
  .signature {
    display: flex;
    gap: 18pt;
    padding-top: 48pt;
    break-inside: avoid;
    break-before: avoid;
  }
  .signature div {
    flex: 2;
    padding-top: 3pt;
    border-top: 0.75pt solid #0e1620;
  }
  .signature div:last-child {
    flex: 1;
  }
</style>`;
