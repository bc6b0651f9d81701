import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { ConfirmationDialog } from './confirmation-dialog';
import type { ConfirmationDialogProps, ConfirmationRequest } from './confirmation-request';

type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<ConfirmationDialogProps | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    (request) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed: boolean): void {
          setDialog(null);
          resolve(isConfirmed);
        }
        setDialog({ cancelLabel: 'Cancel', ...request, onAnswer: handleAnswer });
      }),
    [],
  );

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {dialog && <ConfirmationDialog {...dialog} />}
    </ConfirmationContext>
  );
}

/** Returns a function that asks a yes-or-no question and resolves to true on confirmation. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (!requestConfirmation) throw new Error('useConfirmation requires a ConfirmationProvider.');
  return requestConfirmation;
}
