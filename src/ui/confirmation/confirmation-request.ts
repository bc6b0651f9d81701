export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmationDialogProps extends ConfirmationRequest {
  cancelLabel: string;
  onAnswer(isConfirmed: boolean): void;
}
