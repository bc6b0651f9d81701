import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Button, type Action } from '../button';
import { preventLineBreaks } from '../format';
import { Row } from '../layout';
import { Pager } from '../pager';
import { Text } from '../text';
import { SPACING } from '../theme';
import { formatReading, ReadingListSheet, type Reading } from './reading-list-sheet';

export interface ChartSelection {
  selectedIndex: number;
  onSelect(index: number): void;
}

interface ChartViewerProps<Item> {
  /** The title of the chart's text equivalent. */
  listTitle: string;
  /** What one item is, such as "day". */
  itemName: string;
  items: readonly Item[];
  /** Defaults to the last item. */
  initialIndex?: number;
  describeItem(item: Item): Reading;
  getItemAction?(item: Item): Action;
  renderChart(selection: ChartSelection): ReactNode;
}

/** Adds to a chart a readout of the selected item, and a text equivalent that lists every item. */
export function ChartViewer<Item>({
  listTitle,
  itemName,
  items,
  initialIndex,
  describeItem,
  getItemAction,
  renderChart,
}: ChartViewerProps<Item>): ReactNode {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const [isListOpen, setIsListOpen] = useState(false);
  const lastIndex = items.length - 1;
  const selectedIndex = Math.min(requestedIndex ?? lastIndex, lastIndex);
  const selectedItem = items[selectedIndex];
  if (selectedItem === undefined) return null;

  function selectItem(index: number): void {
    const item = items[index];
    if (item === undefined) return;
    setRequestedIndex(index);
    // Other platforms announce the live region in `Pager`.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(formatReading(describeItem(item)));
    }
  }

  const reading = describeItem(selectedItem);
  return (
    <>
      {renderChart({ selectedIndex, onSelect: selectItem })}
      <Pager
        itemName={itemName}
        value={selectedIndex}
        min={0}
        max={lastIndex}
        onChange={selectItem}
      >
        <Text
          variant="strong"
          align="center"
        >{`${reading.title}: ${preventLineBreaks(reading.value)}`}</Text>
        {reading.subtitle ? (
          <Text variant="caption" align="center">
            {reading.subtitle}
          </Text>
        ) : null}
      </Pager>
      <Row justify="space-between" wrap style={{ margin: -SPACING.sm }}>
        <Button label="Show as a list" variant="text" onPress={() => setIsListOpen(true)} />
        {getItemAction && <Button variant="text" {...getItemAction(selectedItem)} />}
      </Row>
      {isListOpen && (
        <ReadingListSheet
          title={listTitle}
          readings={items.map(describeItem)}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
