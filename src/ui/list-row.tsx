import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ComponentType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useIsStackedLayout } from './breakpoints';
import { TouchableCard } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStylesHook, RADIUS } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An avatar or thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Text at the end of the row, such as a price. */
  value?: string;
  /** Non-interactive content that replaces the chevron. */
  trailing?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  disabled?: boolean;
  testID?: string;
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  subtitleId,
  valueId,
}: RowContentProps & { subtitleId?: string; valueId?: string }): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <Row gap="md">
      {leading}
      {icon && !isStacked && (
        <View style={styles.iconBackground}>
          <Icon source={icon} color="accent" />
        </View>
      )}
      <Column fill>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text id={subtitleId} variant="caption">
            {subtitle}
          </Text>
        ) : null}
        {value && isStacked ? <Text id={valueId}>{value}</Text> : null}
      </Column>
      {value && !isStacked ? (
        <Text id={valueId} variant="strong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const CHEVRON = <Icon source={ChevronRight} color="textMuted" size={18} />;

/** `title` is the accessible name. A screen reader reads `subtitle` and `value` after it. */
function RowButton({
  container: Container,
  onPress,
  disabled,
  testID,
  ...content
}: ListRowProps & { container: ComponentType<TouchableProps> }): ReactNode {
  const subtitleId = useId();
  const valueId = useId();
  const description = [content.subtitle, content.value].filter(Boolean).join(', ');
  // A button has an accessible value on phones, and an accessible description in browsers.
  const descriptionProps =
    Platform.OS === 'web'
      ? { 'aria-describedby': `${subtitleId} ${valueId}` }
      : { 'aria-valuetext': description };
  return (
    <Container
      {...(description ? descriptionProps : null)}
      label={content.title}
      onPress={onPress}
      disabled={disabled}
      testID={testID}
    >
      <RowContent trailing={CHEVRON} subtitleId={subtitleId} valueId={valueId} {...content} />
    </Container>
  );
}

/** A row inside a `Card`. */
export function ListRow(props: ListRowProps): ReactNode {
  if (props.onPress) return <RowButton container={Touchable} {...props} />;
  return (
    <View testID={props.testID}>
      <RowContent {...props} />
    </View>
  );
}

/** A row that is a card of its own. */
export function ListCard(props: ListRowProps): ReactNode {
  return <RowButton container={TouchableCard} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  iconBackground: { padding: 10, borderRadius: RADIUS.full, backgroundColor: colors.chip },
  value: { maxWidth: '45%' },
}));
