import { useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout, useIsStackedLayout } from './breakpoints';
import { Icon } from './icon';
import { Row } from './layout';
import { MAX_DISPLAY_FONT_SCALE, MaxFontScaleContext, Text } from './text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

/** A longer title, such as a bird's name, is set smaller and wraps beside the action. */
const MAX_SHORT_TITLE_LENGTH = 14;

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

function HeaderLayout({
  title,
  navigationControl = <BackLink />,
  action,
}: ScreenHeaderProps): ReactNode {
  const isCompact = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const isLongTitle = title.length > MAX_SHORT_TITLE_LENGTH;
  const heading = (
    <Text
      variant={isLongTitle ? 'heading' : 'title'}
      role="heading"
      aria-level={1}
      style={isCompact && !isLongTitle && styles.compactTitle}
    >
      {title}
    </Text>
  );

  if (isStacked) {
    return (
      <View style={styles.header}>
        <Row wrap style={styles.controls}>
          <View style={styles.stackedNavigation}>{navigationControl}</View>
          {action}
        </Row>
        {heading}
      </View>
    );
  }
  return (
    <Row gap="xs" align="flex-end" wrap style={styles.header}>
      <View style={[styles.titleBlock, isLongTitle && styles.longTitleBlock]}>
        <View style={styles.navigation}>{navigationControl}</View>
        {heading}
      </View>
      {action}
    </Row>
  );
}

export function ScreenHeader(props: ScreenHeaderProps): ReactNode {
  return (
    <MaxFontScaleContext value={MAX_DISPLAY_FONT_SCALE}>
      <HeaderLayout {...props} />
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 20, paddingRight: SPACING.lg, paddingBottom: SPACING.md },
  titleBlock: { flexGrow: 1, flexShrink: 1, paddingTop: TOUCH_TARGET_SIZE - SPACING.md },
  longTitleBlock: { flexBasis: 0 },
  compactTitle: { fontSize: 24 },
  // The position is absolute so that a long flock name does not widen the title block.
  navigation: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row', zIndex: 1 },
  controls: { rowGap: 0 },
  stackedNavigation: { flexGrow: 1, flexBasis: 68, flexDirection: 'row' },
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
  },
});
