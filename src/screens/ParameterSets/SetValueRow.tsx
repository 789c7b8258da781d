import { ListRow } from '../../components/ListRow';
import { ParameterCaption } from '../../components/ParameterCaption';
import { Text } from '../../components/Text';
import { ValueChange } from '../../components/ValueChange';
import { formatParameterValue, type ValueFormat } from '../../utils/parameters/parameter';
import type { Definitions } from './useDefinitions';

interface SetValueRowProps {
  definitions: Definitions;
  code: string;
  value: number;
  /** The value that `value` is compared with. */
  secondValue?: number;
}

const plainFormat: ValueFormat = { unit: '', decimals: 0, options: null };

export function SetValueRow({ definitions, code, value, secondValue }: SetValueRowProps) {
  const parameter = definitions.get(code);
  const formatValue = (number: number) => formatParameterValue(parameter ?? plainFormat, number);
  return (
    <ListRow
      title={parameter?.name ?? code}
      subtitle={parameter && <ParameterCaption parameter={parameter} />}
      trailing={
        secondValue === undefined ? (
          <Text isTabular={!parameter?.options}>{formatValue(value)}</Text>
        ) : (
          <ValueChange from={formatValue(value)} to={formatValue(secondValue)} />
        )
      }
    />
  );
}
