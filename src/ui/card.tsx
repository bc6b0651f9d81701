import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './text';
import { createStylesHook, RADIUS, SPACING } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface CardProps extends ViewProps {
  title?: string;
  /** Secondary text at the end of the title row. */
  detail?: string;
}

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2}>
      {children}
    </Text>
  );
}

export function Card({ title, detail, style, children, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.card, style]} {...props}>
      {title ? (
        <Row justify="space-between" wrap>
          <SectionHeading>{title}</SectionHeading>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </Row>
      ) : null}
      {children}
    </Column>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of `ListRow` elements, with a divider between each two. */
export function RowGroupCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.rowGroup}>
      {Children.map(children, (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

/** A card that is one control. It must not contain other controls. */
export function TouchableCard({ style, ...props }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  rowGroup: { gap: 10, paddingVertical: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
