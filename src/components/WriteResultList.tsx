import { StyleSheet, View } from 'react-native';

import { errorTexts } from '../utils/errorText';
import { formatParameterValue } from '../utils/parameters/parameter';
import type { WriteOutcome, WriteResult } from '../utils/parameters/parameterChange';
import { ParameterChangeRow, sortSafetyFirst } from './ParameterChangeList';
import { Section } from './Section';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { spacing } from './theme/metrics';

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

export function WriteResultRow({ result, color }: { result: WriteResult; color: ColorName }) {
  const { parameter, newValue } = result;
  const explanation = explainResult(result);
  return (
    <View>
      <ParameterChangeRow parameter={parameter} newValue={newValue} color={color} />
      {explanation && (
        <Text variant="caption" color={color} style={styles.explanation}>
          {explanation}
        </Text>
      )}
    </View>
  );
}

/** One group for each outcome that occurred. */
export function groupWriteResults(results: readonly WriteResult[]) {
  return outcomeSections.flatMap(({ outcome, title, color }) => {
    const members = sortSafetyFirst(results.filter((result) => result.outcome === outcome));
    return members.length === 0 ? [] : [{ title: `${title} (${members.length})`, color, members }];
  });
}

export function WriteResultList({ results }: { results: readonly WriteResult[] }) {
  return groupWriteResults(results).map(({ title, color, members }) => (
    <Section key={title} title={title}>
      {members.map((result) => (
        <WriteResultRow key={result.parameter.code} result={result} color={color} />
      ))}
    </Section>
  ));
}

const styles = StyleSheet.create({
  explanation: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
