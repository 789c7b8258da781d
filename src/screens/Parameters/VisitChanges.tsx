import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { useFormatter } from '../../components/FormatterContext';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ParameterChangeRow, sortSafetyFirst } from '../../components/ParameterChangeList';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { parameterReviews } from '../../redux/parameters/parameterReviews';
import { describeError } from '../../utils/errorText';
import {
  listDetectionTimesMs,
  summarizeVisitChanges,
  type ParameterReading,
} from '../../utils/parameters/parameterReading';

const initialRowCount = 3;
const pageRowCount = 50;

interface VisitChangesProps {
  moduleSerial: string;
  reading: ParameterReading;
}

export function VisitChanges({ moduleSerial, reading }: VisitChangesProps) {
  const dispatch = useAppDispatch();
  const { formatDateTime, formatNumber } = useFormatter();
  const review = useAppSelector((state) => parameterReviews.selectAll(state)[moduleSerial]);
  const [rowCount, setRowCount] = useState(initialRowCount);
  const [reviewError, setReviewError] = useState<unknown>(null);

  const summary = summarizeVisitChanges(reading, review?.detectionTimesMs ?? []);
  if (!summary) return null;
  const hiddenCount = summary.changes.length - rowCount;

  function markAsSeen() {
    setReviewError(null);
    const detectionTimesMs = listDetectionTimesMs(reading);
    dispatch(parameterReviews.save(moduleSerial, { detectionTimesMs })).catch(setReviewError);
  }

  return (
    <>
      <Section
        title="Changed since your last visit"
        footnote={`Compared with this phone’s reading · ${formatDateTime(summary.sinceMs)}`}
      >
        {sortSafetyFirst(summary.changes)
          .slice(0, rowCount)
          .map((change) => (
            <ParameterChangeRow key={change.parameter.code} {...change} />
          ))}
        {hiddenCount > 0 && (
          <ListRow
            icon={ChevronDown}
            title={`Show ${formatNumber(Math.min(hiddenCount, pageRowCount))} more`}
            subtitle={`${formatNumber(summary.changes.length)} changed in all`}
            hasChevron={false}
            onPress={() => setRowCount(rowCount + pageRowCount)}
          />
        )}
        <ListRow
          icon={Check}
          tone="accent"
          title="Mark as seen"
          titleColor="accent"
          hasChevron={false}
          onPress={markAsSeen}
        />
      </Section>
      {reviewError !== null && <Notice tone="fault" text={describeError(reviewError)} />}
    </>
  );
}
