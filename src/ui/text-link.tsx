import type { ReactNode } from 'react';

import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

/** A small text button without padding, which aligns with the text around it. */
export function TextLink(props: Omit<TouchableProps, 'children'>): ReactNode {
  return (
    <Touchable {...props}>
      <Text variant="label" color="accent">
        {props.label}
      </Text>
    </Touchable>
  );
}
