import type { PropsWithChildren, ReactNode } from 'react';

import { useIsStackedLayout } from './breakpoints';
import { Column, Row } from './layout';

interface MediaRowProps extends PropsWithChildren {
  /** An avatar or illustration. */
  leading?: ReactNode;
  /** A figure or icon. */
  trailing?: ReactNode;
}

/** Lines of text between `leading` and `trailing`, or below them in a stacked layout. */
export function MediaRow({ leading, trailing, children }: MediaRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  if (isStacked) {
    return (
      <Column gap="xs">
        <Row justify="space-between">
          {leading}
          {trailing}
        </Row>
        {children}
      </Column>
    );
  }
  return (
    <Row gap="md">
      {leading}
      <Column fill gap="xs">
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
