import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../button';
import { ListRow } from '../list-row';
import { Sheet } from '../sheet';
import { createStylesHook, SPACING } from '../theme';

/** One item of a chart, as text. */
export interface Reading {
  title: string;
  value: string;
  subtitle?: string;
}

export function formatReading({ title, value, subtitle }: Reading): string {
  return subtitle ? `${title}: ${value}. ${subtitle}` : `${title}: ${value}`;
}

interface ReadingListSheetProps {
  title: string;
  readings: readonly Reading[];
  onClose(): void;
}

export function ReadingListSheet({ readings, ...sheet }: ReadingListSheetProps): ReactNode {
  const styles = useStyles();
  return (
    <Sheet {...sheet}>
      <View role="list">
        {readings.map((reading, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={formatReading(reading)}
            style={styles.row}
          >
            <ListRow {...reading} />
          </View>
        ))}
      </View>
      <Button label="Done" variant="secondary" onPress={sheet.onClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingVertical: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
}));
