import type { ReactNode } from 'react';

import { useStore, useStoreSelector } from '@/store/hooks';
import { AlertNotice } from '@/ui/notice';

export function SaveErrorNotice(): ReactNode {
  const store = useStore();
  const hasSaveError = useStoreSelector(() => store.getSaveError() !== null);
  if (!hasSaveError) return null;
  return (
    <AlertNotice
      isAssertive
      title="Your latest changes aren’t saved yet"
      message="The device may be out of space. Keep the app open: it tries again by itself."
      actions={[{ label: 'Try now', onPress: store.flush }]}
    />
  );
}
