import type { ReactElement } from 'react';
import { useStudy, useStudyActions } from '../../hooks/useStudy';
import { dismissAlert } from '../../store/studyStore';
import { Dialog } from '../ui/Dialog';

export function StudyAlerts(): ReactElement | null {
  const { store } = useStudyActions();
  const alert = useStudy((state) => state.alerts[0]);
  return alert ? (
    <Dialog visible {...alert} cancelLabel="OK" onClose={() => dismissAlert(store)} />
  ) : null;
}
