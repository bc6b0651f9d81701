import { createContext } from 'react';

/** Registers a task that sets a field's value. The form's submit waits until `task` resolves. */
export const PendingInputContext = createContext<(task: Promise<void>) => void>(() => undefined);
