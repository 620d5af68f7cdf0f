import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { showToast } from '../../../components/common/Toast';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { describeBackup, describeRestore } from './describeOutcomes';

const OPERATIONS = {
  backup: {
    icon: Archive,
    title: 'Backing up',
    failureTitle: 'No backup was saved',
    failureMessage:
      'The file couldn’t be written. Try again, or choose another place for it.',
  },
  check: {
    icon: History,
    title: 'Checking the backup',
    failureTitle: 'Nothing was restored',
    failureMessage:
      'The file couldn’t be opened. If it’s in the cloud, download it first.',
  },
  restore: {
    icon: History,
    title: 'Restoring',
    failureTitle: 'Nothing was restored',
    failureMessage:
      'Something went wrong, and your notes are as they were. Try again.',
  },
  export: {
    icon: Share,
    title: 'Exporting',
    failureTitle: 'Nothing was exported',
    failureMessage:
      'The file couldn’t be written. Try again, or choose another place for it.',
  },
};

/**
 * Runs one backup, restore or export at a time. `step` is what to show: an empty object,
 * or one with a running `operation`, the `summary` of a backup to confirm, or an `outcome`.
 */
export function useDataTransfer() {
  const { backup, errors } = useServices();
  const [step, setStep] = useState({});
  // Whole percents, so that thousands of photos cause at most 100 renders.
  const [percent, setPercent] = useState(0);
  const reportProgress = fraction => setPercent(Math.round(fraction * 100));

  /** `task` resolves with the next step. */
  const { run: runOperation } = useAction(async (operation, task) => {
    const describeFailure = error => ({
      outcome: {
        isFailure: true,
        title: operation.failureTitle,
        message: errors.describeError(error, operation.failureMessage),
      },
    });
    setPercent(0);
    setStep({ operation });
    setStep(await task().catch(describeFailure));
  });

  const saveBackup = () =>
    runOperation(OPERATIONS.backup, async () => {
      const result = await backup.saveBackup(reportProgress);
      return { outcome: result && describeBackup(result) };
    });

  const chooseBackup = () =>
    runOperation(OPERATIONS.check, async () => ({
      summary: await backup.chooseBackup(reportProgress),
    }));

  const confirmRestore = options =>
    runOperation(OPERATIONS.restore, async () => {
      const result = await backup.restoreChosenBackup(options, reportProgress);
      return { outcome: describeRestore(result, options) };
    });

  function cancelRestore() {
    setStep({});
    backup.discardChosenBackup();
  }

  const runExport = saveExport =>
    runOperation(OPERATIONS.export, async () => {
      if (await saveExport(reportProgress)) {
        showToast('Export saved', { icon: CircleCheck });
      }
      return {};
    });

  return {
    step,
    percent,
    saveBackup,
    chooseBackup,
    confirmRestore,
    cancelRestore,
    exportNotes: () => runExport(backup.exportNotes),
    exportLedger: () => runExport(backup.exportLedger),
    closeOutcome: () => setStep({}),
  };
}
