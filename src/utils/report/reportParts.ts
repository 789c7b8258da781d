import { formatFullDateTime } from '../format/dateFormat';
import { html, type Html, type HtmlValue } from './html';

/** Data from the module, with the time at which the phone read it. Null when it has no copy. */
export type ReportSource<Value> = { value: Value; copiedAtMs: number } | null;

export type ReportTone = 'neutral' | 'alarm' | 'fault';

export function describeReadTime(copiedAtMs: number): string {
  return `Read ${formatFullDateTime(copiedAtMs)}`;
}

export function renderSection(title: string, caption: string | null, body: HtmlValue): Html {
  return html`<section>
    <div class="heading">
      <h2>${title}</h2>
      <span class="caption">${caption}</span>
    </div>
    ${body}
  </section>`;
}

export function renderParagraph(text: string): Html {
  return html`<p class="paragraph">${text}</p>`;
}

export function renderCaption(text: string): Html {
  return html`<p class="paragraph caption">${text}</p>`;
}

export function renderCallout(tone: ReportTone, text: string): Html {
  return html`<p class="callout ${tone}">${text}</p>`;
}

/** `subject` is the data that could not be read, such as "the fault log". */
export function renderMissingData(subject: string): Html {
  return renderCallout('neutral', `Not included: the phone had no copy of ${subject}.`);
}

export function renderFacts(
  facts: [label: string, value: HtmlValue][],
  size: 'regular' | 'large' = 'regular',
): Html {
  const entries = facts.map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  return html`<dl class="${size}">${entries}</dl>`;
}

/** The first `textColumnCount` columns are aligned left, and the others right. */
export function renderTable(
  headings: string[],
  rows: HtmlValue[][],
  textColumnCount: number,
): Html {
  const getClassName = (columnIndex: number) => (columnIndex < textColumnCount ? 'text' : 'figure');
  const headingCells = headings.map(
    (text, index) => html`<th class="${getClassName(index)}">${text}</th>`,
  );
  const bodyRows = rows.map((row) => {
    const cells = row.map((value, index) => html`<td class="${getClassName(index)}">${value}</td>`);
    return html`<tr>
      ${cells}
    </tr>`;
  });
  return html`<table>
    <thead>
      <tr>
        ${headingCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
