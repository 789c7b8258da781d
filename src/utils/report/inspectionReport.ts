import { formatCalendarDate } from '../format/dateFormat';
import { formatCount } from '../format/numberFormat';
import {
  formatInspectionTitle,
  itemResultLabels,
  listFailedLabels,
  type Inspection,
  type InspectionContent,
  type InspectionItem,
} from '../inspections/inspection';
import { html, type HtmlValue } from './html';
import { createReportDocument, type ReportContext, type ReportDocument } from './reportDocument';
import { renderCallout, renderFacts, renderSection } from './reportParts';

// Moving a longer checklist to the next page as a whole would leave most of a page empty.
const maxUnbrokenItemCount = 30;

function renderItem({ label, result }: InspectionItem) {
  return html`<li class="${result === 'fail' && 'fault'}">
    <span>${label}</span><span class="result">${itemResultLabels[result]}</span>
  </li>`;
}

function renderOutcome({ items }: InspectionContent): HtmlValue {
  const failedCount = listFailedLabels(items).length;
  if (failedCount === 0) return 'No item failed';
  return html`<span class="fault">${formatCount(failedCount, 'item')} failed</span>`;
}

function renderVersion(content: InspectionContent): HtmlValue {
  const { date, inspector, nextDue, items, notes } = content;
  const facts = renderFacts([
    ['Date', formatCalendarDate(date)],
    ['Inspector', inspector],
    ['Result', renderOutcome(content)],
    ['Next due', nextDue ? formatCalendarDate(nextDue) : 'No due date'],
  ]);
  const isShortList = items.length <= maxUnbrokenItemCount;
  return [
    facts,
    html`<ul class="items ${isShortList && 'unbroken'}">
      ${items.map(renderItem)}
    </ul>`,
    notes.trim() !== '' && [
      html`<div class="paragraph caption notes-label">Notes</div>`,
      html`<p class="notes">${notes.trim()}</p>`,
    ],
  ];
}

/** An unresolved conflict prints both versions, so that the document omits neither. */
function renderVersions(inspection: Inspection): HtmlValue {
  const { conflict } = inspection;
  if (!conflict) return renderVersion(inspection);
  const renderSide = (phoneName: string, content: InspectionContent | null) =>
    content
      ? [
          renderCallout('alarm', `Two phones changed this record. Version from ${phoneName}:`),
          renderVersion(content),
        ]
      : renderCallout('alarm', `Two phones changed this record. It was deleted on ${phoneName}.`);
  return [renderSide('this phone', conflict.local), renderSide('the other phone', conflict.remote)];
}

export function renderInspection(inspection: Inspection): HtmlValue {
  const caption =
    inspection.syncState === 'stored' ? 'Stored on the crane' : 'Not yet stored on the crane';
  return renderSection(formatInspectionTitle(inspection), caption, renderVersions(inspection));
}

export function createInspectionReport(
  context: ReportContext,
  inspections: readonly Inspection[],
): ReportDocument {
  return createReportDocument(context, 'Inspection report', inspections.map(renderInspection));
}
