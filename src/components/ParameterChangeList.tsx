import {
  formatParameterValue,
  type Parameter,
  type ValueFormat,
} from '../utils/parameters/parameter';
import { ListRow } from './ListRow';
import { ParameterCaption } from './ParameterCaption';
import { Section } from './Section';
import type { ColorName } from './theme/colors';
import { ValueChange } from './ValueChange';

/** A `ParameterChange`, or as much of one as the keypad reports. */
export interface DisplayedChange {
  parameter: ValueFormat & Pick<Parameter, 'code' | 'name' | 'value' | 'isSafetyRelevant'>;
  newValue: number;
}

export function sortSafetyFirst<Change extends DisplayedChange>(changes: readonly Change[]) {
  return [
    ...changes.filter(({ parameter }) => parameter.isSafetyRelevant),
    ...changes.filter(({ parameter }) => !parameter.isSafetyRelevant),
  ];
}

export function ParameterChangeRow({
  parameter,
  newValue,
  color,
}: DisplayedChange & { color?: ColorName }) {
  return (
    <ListRow
      title={parameter.name}
      subtitle={<ParameterCaption parameter={parameter} />}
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

interface ParameterChangeListProps {
  changes: readonly DisplayedChange[];
  title?: string;
  footnote?: string;
}

/** Old and new values, the safety-relevant ones first. Renders nothing without changes. */
export function ParameterChangeList({ changes, title, footnote }: ParameterChangeListProps) {
  if (changes.length === 0) return null;
  return (
    <Section title={title} footnote={footnote}>
      {sortSafetyFirst(changes).map(({ parameter, newValue }) => (
        <ParameterChangeRow key={parameter.code} parameter={parameter} newValue={newValue} />
      ))}
    </Section>
  );
}
