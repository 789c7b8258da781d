import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  itemResultLabels,
  type InspectionType,
  type ItemResult,
} from '../../utils/inspections/inspection';
import { isStandardLabel, type DraftItem } from '../../utils/inspections/inspectionDraft';
import { describeProgress } from '../../utils/inspections/inspectionText';
import { AddItemSheet } from './AddItemSheet';

const resultOptions = [
  { value: 'pass', label: itemResultLabels.pass, tone: 'run' },
  { value: 'fail', label: itemResultLabels.fail, tone: 'fault' },
  { value: 'na', label: itemResultLabels.na },
] as const;

interface ChecklistProps {
  type: InspectionType;
  items: DraftItem[];
  onChange(items: DraftItem[]): void;
}

/** Memoised, so that typing in another field does not render up to 100 rows. */
export const Checklist = memo(function Checklist({ type, items, onChange }: ChecklistProps) {
  const [isAdding, setIsAdding] = useState(false);

  function setResult(target: DraftItem, result: ItemResult) {
    onChange(items.map((item) => (item === target ? { ...item, result } : item)));
  }

  function addItem(label: string) {
    setIsAdding(false);
    onChange([...items, { label, result: null }]);
  }

  return (
    <>
      <Section title={`Checklist · ${describeProgress(items)}`}>
        {items.map((item, index) => (
          <ListRow
            key={index}
            title={item.label}
            leading={
              !isStandardLabel(type, item.label) && (
                <IconButton
                  icon={X}
                  tone="neutral"
                  label={`Remove ${item.label}`}
                  onPress={() => onChange(items.filter((other) => other !== item))}
                />
              )
            }
            trailing={
              <SegmentedControl
                label={item.label}
                options={resultOptions}
                value={item.result}
                onChange={(result) => setResult(item, result)}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          tone="accent"
          title="Add item"
          titleColor="accent"
          hasChevron={false}
          onPress={() => setIsAdding(true)}
        />
      </Section>
      {isAdding && (
        <AddItemSheet items={items} onAdd={addItem} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
});
