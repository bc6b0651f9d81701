import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TouchableCard } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createStylesHook, RADIUS } from './theme';
import { Touchable } from './touchable';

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

function getRowLabel({ title, subtitle, value }: RowContentProps): string {
  return [title, subtitle, value].filter(Boolean).join(', ');
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
}: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md">
      {leading}
      {icon && (
        <View style={styles.iconBackground}>
          <Icon source={icon} color="accent" />
        </View>
      )}
      <Column fill style={styles.text}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Column>
      {value ? (
        <Text variant="strong" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const CHEVRON = <Icon source={ChevronRight} color="textMuted" size={18} />;

/** A row inside a `Card`. */
export function ListRow({ onPress, disabled, testID, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View testID={testID}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable label={getRowLabel(content)} onPress={onPress} disabled={disabled} testID={testID}>
      <RowContent trailing={CHEVRON} {...content} />
    </Touchable>
  );
}

/** A row that is a card of its own. */
export function ListCard({ onPress, disabled, testID, ...content }: ListRowProps): ReactNode {
  return (
    <TouchableCard
      label={getRowLabel(content)}
      onPress={onPress}
      disabled={disabled}
      testID={testID}
    >
      <RowContent trailing={CHEVRON} {...content} />
    </TouchableCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  iconBackground: { padding: 10, borderRadius: RADIUS.full, backgroundColor: colors.chip },
  text: { gap: 2 },
  value: { maxWidth: '45%' },
}));
