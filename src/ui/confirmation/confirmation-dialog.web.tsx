import type { ReactNode } from 'react';

import { Button } from '../button';
import { Sheet } from '../sheet';
import { Text } from '../text';
import type { ConfirmationDialogProps } from './confirmation-request';

export function ConfirmationDialog({ onAnswer, ...request }: ConfirmationDialogProps): ReactNode {
  return (
    <Sheet title={request.title} onClose={() => onAnswer(false)}>
      <Text color="textMuted">{request.message}</Text>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        onPress={() => onAnswer(true)}
      />
      <Button label={request.cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
    </Sheet>
  );
}
