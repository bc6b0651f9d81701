import { useNavigation } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deleteChickBatch } from '@/store/commands/chick-batches';
import { Button } from '@/ui/button';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';
import { SPACING } from '@/ui/theme';

import { useRunCommand } from '../common/use-run-command';

const DELETE_CONFIRMATION = {
  title: 'Delete this batch?',
  message: 'Its photos go with it. Vaccinations, and any birds added from it, are kept.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** This button is on the batch page because a graduated batch has no editor. */
export function DeleteBatchButton({ batchId }: { batchId: string }): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const runCommand = useRunCommand();

  async function confirmDeletion(): Promise<void> {
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    navigation.goBack();
    await runCommand(deleteChickBatch, batchId, 'Batch deleted');
  }

  return (
    <Button
      label="Delete batch"
      variant="destructive"
      icon={Trash}
      onPress={confirmDeletion}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.xl } });
