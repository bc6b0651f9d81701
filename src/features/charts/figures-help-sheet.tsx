import type { ReactNode } from 'react';

import { MAX_COUNTED_GAP_DAYS } from '@/domain/laying/timeline';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

export function FiguresHelpSheet({ onClose }: { onClose(): void }): ReactNode {
  return (
    <Sheet title="About these figures" onClose={onClose}>
      <ListRow
        title="Eggs a day"
        subtitle="The eggs divided by the days counted. The change compares this with the period before."
      />
      <ListRow
        title="Lay rate"
        subtitle="100% is an egg from every hen, every day. A hen counts on the days she is laying, broody or moulting, and a point-of-lay bird from her first credited egg. Days with no such hen are skipped."
      />
      <ListRow
        title="Counted without an entry"
        subtitle={`A run of up to ${MAX_COUNTED_GAP_DAYS} days with no entry still counts: there were no eggs, or you gathered them later.`}
      />
      <ListRow
        title="Left out"
        subtitle="Longer runs, days you were away, the days before your first entry, and today until it has an entry."
      />
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
