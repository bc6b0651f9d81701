import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { Badge } from '@/ui/badge';
import { useIsStackedLayout } from '@/ui/breakpoints';
import { TouchableCard } from '@/ui/card';
import { formatDate } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createStylesHook, RADIUS } from '@/ui/theme';
import type { Tone } from '@/ui/tones';
import { Touchable } from '@/ui/touchable';

import { useOpenScreen } from '../common/use-open-screen';
import { StoredPhoto } from '../photos/stored-photo';

/** The editor shows the rest of a long treatment. */
const MAX_DETAIL_LINES = 4;

/** What a list shows of a health event or a vaccination. */
export interface CareSummary {
  editorPath: `/${string}`;
  title: string;
  date: LocalDate;
  icon: LucideIcon;
  photoUri?: string | null;
  detail: string;
  status?: { label: string; tone: Tone };
}

interface CareEntryProps extends CareSummary {
  /** A `row` belongs inside a `Card`. */
  variant: 'card' | 'row';
  recipients?: string;
}

export function CareEntry({
  variant,
  recipients,
  editorPath,
  title,
  date,
  icon,
  photoUri,
  detail,
  status,
}: CareEntryProps): ReactNode {
  const styles = useStyles();
  const openScreen = useOpenScreen();
  const isStacked = useIsStackedLayout();
  const Container = variant === 'card' ? TouchableCard : Touchable;
  const label = [title, formatDate(date), recipients, detail, status?.label];
  return (
    <Container label={label.filter(Boolean).join(', ')} onPress={() => openScreen(editorPath)}>
      <Row gap="md" align="flex-start">
        {!isStacked && (
          <View aria-hidden style={styles.thumbnail}>
            <Icon source={icon} color="accent" />
            {photoUri ? (
              <StoredPhoto fileName={photoUri} description="" style={StyleSheet.absoluteFill} />
            ) : null}
          </View>
        )}
        <Column fill gap="xs">
          <Row justify="space-between" wrap style={styles.titleRow}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{formatDate(date)}</Text>
          </Row>
          {recipients ? (
            <Text variant="caption" color="text">
              {recipients}
            </Text>
          ) : null}
          {detail ? (
            <Text variant="caption" numberOfLines={MAX_DETAIL_LINES}>
              {detail}
            </Text>
          ) : null}
          {status && <Badge {...status} />}
        </Column>
      </Row>
    </Container>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    padding: 10,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.chip,
  },
  titleRow: { rowGap: 0 },
}));
