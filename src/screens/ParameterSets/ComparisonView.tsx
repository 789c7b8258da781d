import { useMemo, type PropsWithChildren } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { createSection, SectionedList } from '../../components/SectionedList';
import { StatRow } from '../../components/StatRow';
import { isSameDriveModel, type SetValue } from '../../utils/parameterSets/parameterSet';
import { compareSetValues } from '../../utils/parameterSets/setComparison';
import { SetValueRow } from './SetValueRow';
import type { Definitions } from './useDefinitions';

export interface ComparedSide {
  /** Differs from the other side's label. */
  label: string;
  driveModel: string;
  values: readonly SetValue[];
}

interface ComparisonViewProps extends PropsWithChildren {
  first: ComparedSide;
  second: ComparedSide;
  definitions: Definitions;
}

export function ComparisonView({ first, second, definitions, children }: ComparisonViewProps) {
  const { formatNumber } = useFormatter();
  const { differences, onlyInFirst, onlyInSecond, sameCount } = useMemo(
    () => compareSetValues(first.values, second.values, definitions),
    [first.values, second.values, definitions],
  );
  const unmatchedCount = onlyInFirst.length + onlyInSecond.length;
  const renderValue = (value: SetValue) => <SetValueRow definitions={definitions} {...value} />;

  const header = (
    <>
      {children}
      <Section>
        <ListRow title={first.label} subtitle="Value on the left" />
        <ListRow title={second.label} titleColor="accent" subtitle="Value on the right" />
      </Section>
      <StatRow
        stats={[
          { label: 'different', figure: formatNumber(differences.length) },
          { label: 'the same', figure: formatNumber(sameCount) },
          { label: 'in only one', figure: formatNumber(unmatchedCount) },
        ]}
      />
      {!isSameDriveModel(first.driveModel, second.driveModel) && (
        <Notice
          tone="alarm"
          text={`The drive models differ: ${first.driveModel} and ${second.driveModel}. A code may not mean the same on both.`}
        />
      )}
      {differences.length + unmatchedCount === 0 && (
        <Notice tone="run" text="The values are identical." />
      )}
    </>
  );
  const sections = [
    createSection('Differences', differences, ({ code, firstValue, secondValue }) => (
      <SetValueRow
        definitions={definitions}
        code={code}
        value={firstValue}
        secondValue={secondValue}
      />
    )),
    createSection(`Only in ${first.label}`, onlyInFirst, renderValue),
    createSection(`Only in ${second.label}`, onlyInSecond, renderValue),
  ];
  return (
    <Screen layout="list">
      <SectionedList header={header} sections={sections} />
    </Screen>
  );
}
