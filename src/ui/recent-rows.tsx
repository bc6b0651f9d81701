import { useState, type ReactNode } from 'react';

import { Button } from './button';
import { formatNumber } from './format';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface RecentRowsProps<Item> {
  /** Oldest first. */
  items: readonly Item[];
  /** The plural noun in the button's label, such as "weights". */
  itemsName: string;
  /** `index` is the item's index in `items`. The returned element needs a key. */
  renderItem(item: Item, index: number): ReactNode;
}

/** Shows the last few of `items`, newest first, and a button that reveals earlier ones. */
export function RecentRows<Item>({
  items,
  itemsName,
  renderItem,
}: RecentRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = Math.max(0, items.length - rowCount);
  const rows = items.slice(hiddenCount).map((item, index) => renderItem(item, hiddenCount + index));
  return (
    <>
      {rows.reverse()}
      {hiddenCount > 0 && (
        <Button
          label={`Earlier ${itemsName} (${formatNumber(hiddenCount)})`}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
