import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { TONE_COLORS, type Tone } from './tones';

export interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  actions?: readonly Action[];
  testID?: string;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon,
  actions = [],
  testID,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row gap="md" align="flex-start">
        <Icon
          source={icon ?? (tone === 'warning' ? TriangleAlert : Info)}
          color={foreground}
          size={18}
        />
        <Column fill gap="xs">
          <Text variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row justify="flex-end" wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </Row>
      )}
    </View>
  );
}

interface AlertNoticeProps extends Pick<NoticeProps, 'title' | 'message' | 'actions'> {
  /** Interrupts a screen reader's current announcement. */
  isAssertive?: boolean;
}

/** A warning inside a live region. */
export function AlertNotice({ isAssertive, ...notice }: AlertNoticeProps): ReactNode {
  return (
    <Column role="alert" aria-live={isAssertive ? 'assertive' : 'polite'}>
      <Notice tone="warning" {...notice} />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: RADIUS.notice },
  actions: { marginBottom: -SPACING.md, rowGap: 0 },
});
