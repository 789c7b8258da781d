import { errorTexts } from '../utils/errorText';
import { formatParameterValue } from '../utils/parameter';
import type { WriteOutcome, WriteResult } from '../utils/parameterChange';
import { ListRow } from './ListRow';
import { ParameterCaption } from './ParameterCaption';
import { sortSafetyFirst } from './ParameterChangeList';
import { Section } from './Section';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { ValueChange } from './ValueChange';

/** What needs attention comes first. */
const outcomeSections: { outcome: WriteOutcome; title: string; color: ColorName }[] = [
  { outcome: 'mismatch', title: 'Mismatch', color: 'fault' },
  { outcome: 'unconfirmed', title: 'Unconfirmed', color: 'alarm' },
  { outcome: 'refused', title: 'Refused', color: 'fault' },
  { outcome: 'notSent', title: 'Not sent', color: 'textMuted' },
  { outcome: 'verified', title: 'Verified', color: 'run' },
];

function explainResult(result: WriteResult): string | null {
  switch (result.outcome) {
    case 'verified':
      return null;
    case 'mismatch':
      return `The drive stored ${formatParameterValue(result.parameter, result.readBackValue)} instead.`;
    case 'unconfirmed':
      return 'The drive did not confirm this value. Check it before the hoist is used.';
    case 'refused':
    case 'notSent':
      return errorTexts[result.cause];
  }
}

function WriteResultRow({ result, color }: { result: WriteResult; color: ColorName }) {
  const { parameter, newValue } = result;
  const explanation = explainResult(result);
  return (
    <ListRow
      title={parameter.name}
      subtitle={
        <>
          <ParameterCaption parameter={parameter} />
          {explanation && '\n'}
          {explanation && <Text color={color}>{explanation}</Text>}
        </>
      }
      trailing={
        <ValueChange
          from={formatParameterValue(parameter, parameter.value)}
          to={formatParameterValue(parameter, newValue)}
          color={color}
        />
      }
    />
  );
}

/** The report of a write: one section for each outcome that occurred. */
export function WriteResultList({ results }: { results: readonly WriteResult[] }) {
  return outcomeSections.map(({ outcome, title, color }) => {
    const sectionResults = sortSafetyFirst(results.filter((result) => result.outcome === outcome));
    if (sectionResults.length === 0) return null;
    return (
      <Section key={outcome} title={`${title} (${sectionResults.length})`}>
        {sectionResults.map((result) => (
          <WriteResultRow key={result.parameter.code} result={result} color={color} />
        ))}
      </Section>
    );
  });
}
