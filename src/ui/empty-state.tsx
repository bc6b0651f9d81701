import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from './button';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStylesHook, RADIUS, SPACING } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" align="center" style={styles.container}>
      <View style={styles.iconBackground}>
        <Icon source={icon} color="accent" size={36} />
      </View>
      <Text variant="heading" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { paddingVertical: 40, paddingHorizontal: SPACING.lg },
  iconBackground: { padding: SPACING.xl, borderRadius: RADIUS.full, backgroundColor: colors.chip },
  message: { maxWidth: 320, marginBottom: SPACING.xs },
}));
