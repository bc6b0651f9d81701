import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { Icon } from '../icon';
import { Row } from '../layout';
import { Text } from '../text';
import { SPACING } from '../theme';
import { useErrorScrollTarget } from './error-scroll-area';

/** The props that every field bound to a form has. */
export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row role="alert" aria-live="polite" gap="xs">
      <Icon source={CircleAlert} color="warning" size={16} />
      <Text variant="caption" color="warning">
        {message}
      </Text>
    </Row>
  );
}

/** Lays out a label, a control, and the control's error or hint. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  const fieldRef = useErrorScrollTarget(Boolean(error));
  return (
    <View ref={fieldRef} style={styles.field}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6, marginBottom: SPACING.xs } });
