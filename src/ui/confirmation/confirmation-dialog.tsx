import { useEffect, type ReactNode } from 'react';
import { Alert } from 'react-native';

import type { ConfirmationDialogProps } from './confirmation-request';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmationDialogProps): ReactNode {
  useEffect(() => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => onAnswer(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => onAnswer(true),
        },
      ],
      { cancelable: true, onDismiss: () => onAnswer(false) },
    );
  }, [title, message, confirmLabel, cancelLabel, isDestructive, onAnswer]);
  return null;
}
