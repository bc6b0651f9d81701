import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface ScreenHeaderProps {
  title: string;
  /** The control above the title. Defaults to a Back link; null shows none. */
  navigationControl?: ReactNode;
  /** The screen's main action. */
  action?: ReactNode;
}

/** A small link above the title. Its touch target extends over the top of the title. */
export function HeaderLink(props: Omit<TouchableProps, 'style'>): ReactNode {
  return <Touchable style={styles.link} {...props} />;
}

function BackLink(): ReactNode {
  const navigation = useNavigation();
  return (
    <HeaderLink label="Back" onPress={() => navigation.goBack()}>
      <Icon source={ChevronLeft} color="textMuted" size={16} />
      <Text variant="caption">Back</Text>
    </HeaderLink>
  );
}

export function ScreenHeader({
  title,
  navigationControl = <BackLink />,
  action,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row align="flex-end" justify="space-between" wrap style={styles.header}>
      <View style={styles.titleBlock}>
        <View style={styles.navigationControl}>{navigationControl}</View>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: SPACING.lg, paddingBottom: SPACING.md },
  titleBlock: { flexShrink: 1 },
  navigationControl: {
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -SPACING.md,
    alignItems: 'flex-start',
    zIndex: 1,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
  },
});
