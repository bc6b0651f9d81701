import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function MissingRecordScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={SearchX}
        title="This record isn’t here"
        message="It may have been deleted. Go back to see the others."
      />
    </Screen>
  );
}
