import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { createStylesHook, RADIUS, SPACING } from './theme';

interface PagerProps extends PropsWithChildren {
  /** Completes the button labels "Earlier …" and "Later …". */
  itemName: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** Shows `children` between buttons that decrement and increment `value`. */
export function Pager({ itemName, value, min, max, onChange, children }: PagerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch" style={styles.pager}>
      <IconButton
        label={`Earlier ${itemName}`}
        icon={ChevronLeft}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Column fill justify="center" aria-live="polite" style={styles.content}>
        {children}
      </Column>
      <IconButton
        label={`Later ${itemName}`}
        icon={ChevronRight}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  pager: { gap: 0, borderRadius: RADIUS.notice, backgroundColor: colors.chip },
  content: { gap: 2, paddingVertical: SPACING.sm },
}));
