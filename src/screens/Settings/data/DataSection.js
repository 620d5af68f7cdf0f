import { useQuery } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { MenuSheet } from '../../../components/common/MenuSheet';
import { useServices } from '../../../context/ServicesContext';
import { DataActionsCard } from './DataActionsCard';
import { DeleteAllDialog } from './DeleteAllDialog';
import { OutcomeDialog } from './OutcomeDialog';
import { ProgressDialog } from './ProgressDialog';
import { RestoreSheet } from './RestoreSheet';
import { useDataTransfer } from './useDataTransfer';

/** Back up, Restore, Export and Delete all data, with their sheets and dialogs. */
export function DataSection({ style }) {
  const { notes } = useServices();
  const { data: noteCount = 0 } = useQuery({
    queryKey: ['totalNoteCount'],
    queryFn: notes.countNotes,
  });
  const transfer = useDataTransfer();
  const { operation, summary, outcome } = transfer.step;
  const [isChoosingExport, setIsChoosingExport] = useState(false);
  // Stays true during "Back up first", so that the question returns afterwards.
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <View style={[styles.section, style]}>
      <DataActionsCard
        actions={[
          { label: 'Back up', icon: Archive, onPress: transfer.saveBackup },
          { label: 'Restore', icon: History, onPress: transfer.chooseBackup },
          {
            label: 'Export',
            icon: Share,
            onPress: () => setIsChoosingExport(true),
          },
        ]}
      />
      <Button
        label="Delete all data"
        icon={Trash2}
        variant="dangerOutline"
        onPress={() => setIsConfirmingDelete(true)}
      />
      {isChoosingExport && (
        <MenuSheet
          title="Export your"
          accent="data"
          items={[
            {
              label: 'Notes',
              detail: 'Markdown',
              icon: FileText,
              onPress: transfer.exportNotes,
            },
            {
              label: 'Ledger',
              detail: 'CSV spreadsheet',
              icon: Wallet,
              onPress: transfer.exportLedger,
            },
          ]}
          onClose={() => setIsChoosingExport(false)}
        />
      )}
      {isConfirmingDelete && !operation && !outcome && (
        <DeleteAllDialog
          noteCount={noteCount}
          onBackUp={transfer.saveBackup}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
      {operation && (
        <ProgressDialog
          icon={operation.icon}
          title={operation.title}
          percent={transfer.percent}
        />
      )}
      {summary && (
        <RestoreSheet
          summary={summary}
          onConfirm={transfer.confirmRestore}
          onClose={transfer.cancelRestore}
        />
      )}
      {outcome && (
        <OutcomeDialog outcome={outcome} onClose={transfer.closeOutcome} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 20 } });
