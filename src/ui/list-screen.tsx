import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from './layout';
import { ListCell } from './list-cell';
import { ListFreeze } from './list-freeze';
import { SCREEN_CONTENT_STYLE, ScreenFrame } from './screen';
import type { ScreenHeaderProps } from './screen-header';
import { SPACING } from './theme';

/** FlashList's default on phones. Its browser default prepares twice as many rows off screen. */
const DRAW_DISTANCE = 250;
/** Fills a phone's screen in one layout pass. The default adds two rows per pass. */
const INITIAL_ROW_COUNT = 8;

interface ListScreenProps<Item> extends ScreenHeaderProps {
  items: readonly Item[];
  renderItem(item: Item): ReactNode;
  emptyState: ReactElement | null;
  /** Scrolls with the list, above the items. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
  header,
  footer,
  ...screenHeader
}: ListScreenProps<Item>): ReactNode {
  return (
    <ScreenFrame {...screenHeader}>
      <ListFreeze>
        <FlashList
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <View style={styles.spaced}>{renderItem(item)}</View>}
          CellRendererComponent={ListCell}
          ListEmptyComponent={emptyState}
          ListHeaderComponent={
            header ? (
              <Column gap="md" style={styles.spaced}>
                {header}
              </Column>
            ) : null
          }
          ListFooterComponent={footer ? <Column gap="md">{footer}</Column> : null}
          // With the default, an item added at the top is inserted above the viewport, out of sight.
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={DRAW_DISTANCE}
          overrideProps={{ initialDrawBatchSize: INITIAL_ROW_COUNT }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={SCREEN_CONTENT_STYLE}
        />
      </ListFreeze>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: SPACING.md } });
