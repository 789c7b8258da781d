import { toCalendarDate } from '../calendarDate';
import type { SavedModule } from '../crane/savedModule';
import { createExportFileName } from '../exportFileName';
import { formatCalendarDate, formatFullDateTime } from '../format/dateFormat';
import type { UnitSystem } from '../format/measurementFormat';
import { html, type HtmlValue } from './html';
import { renderFacts } from './reportParts';
import { reportStyles } from './reportStyles';

export interface ReportContext {
  module: SavedModule;
  unitSystem: UnitSystem;
  createdAtMs: number;
}

export interface ReportDocument {
  fileName: string;
  html: string;
  paperSize: 'A4' | 'Letter';
}

const logo = html`<svg width="44" height="44" viewBox="0 0 44 44" role="img" aria-label="Hoistline">
  <rect width="44" height="44" rx="12" fill="#FFC21A" />
  <path
    d="M11 10h22M22 10v11c0 2.5 6.5 2.5 6.5 8a6.5 6.5 0 0 1-13 0"
    fill="none"
    stroke="#0E1620"
    stroke-width="3.2"
    stroke-linecap="round"
  />
</svg>`;

const signatureLines = html`<div class="signature caption">
  <div>Inspector’s name</div>
  <div>Signature</div>
  <div>Date</div>
</div>`;

/** Identifies a loose page. `serialSchema` admits no character that CSS would need escaped. */
function renderPageFooter(title: string, serial: string) {
  return html`<style>
    @page {
      @bottom-left {
        content: '${title} · Serial ${serial}';
        font:
          8pt Helvetica,
          Arial,
          sans-serif;
        color: #526070;
      }
    }
  </style>`;
}

/** Puts `body` between the crane's identity and the signature lines. It loads nothing external. */
export function createReportDocument(
  { module, unitSystem, createdAtMs }: ReportContext,
  title: 'Service report' | 'Inspection report',
  body: HtmlValue,
): ReportDocument {
  const { craneName, serial, driveModel, firmware, installDate } = module;
  const identity = renderFacts([
    ['Module serial', serial],
    ['Drive model', driveModel],
    ['Firmware', firmware],
    ['Module installed', installDate ? formatCalendarDate(installDate) : 'Not recorded'],
  ]);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title} · ${craneName}</title>
        ${reportStyles} ${renderPageFooter(title, serial)}
      </head>
      <body>
        <header>
          ${logo}
          <div class="title">
            <h1>${title}</h1>
            <h2>${craneName}</h2>
          </div>
          <div class="created caption">
            Created with Hoistline<br />${formatFullDateTime(createdAtMs)}
          </div>
        </header>
        ${identity} ${body} ${signatureLines}
      </body>
    </html>`;

  return {
    fileName: createExportFileName(
      [craneName, title.toLowerCase(), toCalendarDate(createdAtMs)],
      'pdf',
    ),
    html: page.markup,
    paperSize: unitSystem === 'imperial' ? 'Letter' : 'A4',
  };
}
