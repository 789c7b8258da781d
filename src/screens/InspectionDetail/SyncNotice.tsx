import Clock from 'lucide-react-native/icons/clock';

import { Notice } from '../../components/Notice';
import { useAppDispatch, useOpenCrane } from '../../redux/hooks';
import { syncInspections } from '../../redux/inspections/syncInspections';
import { errorTexts } from '../../utils/errorText';
import type { Inspection } from '../../utils/inspections/inspection';

/** Says why the module does not hold the inspection yet. */
export function SyncNotice({ inspection }: { inspection: Inspection }) {
  const dispatch = useAppDispatch();
  const { serial, canWrite } = useOpenCrane();

  if (inspection.refusalCode) {
    const retry = { label: 'Send again', onPress: () => void dispatch(syncInspections(serial)) };
    return (
      <Notice
        tone="fault"
        title="Saved on this phone only"
        text={errorTexts[inspection.refusalCode]}
        action={canWrite ? retry : undefined}
      />
    );
  }
  if (inspection.syncState === 'stored' || canWrite) return null;
  return (
    <Notice
      icon={Clock}
      text="Saved on this phone. It will be sent when the phone next connects with the technician code."
    />
  );
}
