import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import type { DatabaseOpenError, DatabaseOpenFailure } from '@/services/database';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { RecoveryOptions } from './recovery-options';
import type { StoreLoader } from './store-loader';

const EXPLANATIONS: Record<DatabaseOpenFailure, { title: string; message: string }> = {
  unreadable: {
    title: 'Your records can’t be read',
    message:
      'The app couldn’t open its database. Nothing has been changed or deleted. If the device is out of space, free some and try again.',
  },
  missing: {
    title: 'Your records are missing',
    message: 'The app’s database is gone or empty, but its snapshots are still here.',
  },
  newerFormat: {
    title: 'Update the app to open your records',
    message:
      'They were saved by a newer version of Flock Tracker. Nothing has been changed or deleted.',
  },
  openElsewhere: {
    title: 'Already open in another tab',
    message: 'Your records can be open in one tab at a time. Close the other tab, then try again.',
  },
};

interface DatabaseErrorScreenProps {
  error: DatabaseOpenError;
  storeLoader: StoreLoader;
}

export function DatabaseErrorScreen({ error, storeLoader }: DatabaseErrorScreenProps): ReactNode {
  return (
    <Screen title="Flock Tracker" navigationControl={null}>
      <EmptyState
        icon={ShieldAlert}
        {...EXPLANATIONS[error.failure]}
        action={{ label: 'Try again', onPress: storeLoader.retryLoad }}
      />
      {(error.failure === 'unreadable' || error.failure === 'missing') && (
        <RecoveryOptions storeLoader={storeLoader} />
      )}
      {error.failure === 'unreadable' && (
        <Text variant="small" align="center" selectable>
          {error.message}
        </Text>
      )}
    </Screen>
  );
}
