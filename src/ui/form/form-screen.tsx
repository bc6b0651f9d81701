import { useNavigation } from 'expo-router';
import { StackActions, usePreventRemove } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import type { Result } from '@/domain/refusal';

import { Button } from '../button';
import { useConfirmation } from '../confirmation/confirmation-provider';
import { Screen } from '../screen';
import { useToast } from '../toast';
import { ErrorScrollArea } from './error-scroll-area';
import { PendingInputContext } from './pending-input';
import { useFormSubmit, type SaveHandler } from './use-form-submit';

interface FormDeletion {
  /** The button's label, such as "Delete bag". */
  label: string;
  /** The confirmation's title and message. */
  title: string;
  message: string;
  deletedMessage: string;
  /** Also pops the record's page, which is below the editor in the stack. */
  closesRecordPage?: boolean;
  onDelete(): Promise<Result<unknown>>;
}

type FormOutcome = 'saved' | 'deleted';

interface FormScreenProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values>;
  onSave: SaveHandler<Values>;
  saveLabel?: string;
  savedMessage: string;
  deletion?: FormDeletion;
}

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** An editor with Save, an optional Delete, and a confirmation before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  saveLabel = 'Save',
  savedMessage,
  deletion,
  children,
}: FormScreenProps<Values>): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { isDirty, isSubmitting, submitCount } = useFormState({ control: form.control });
  const scrollViewRef = useRef<ScrollView>(null);
  const [outcome, setOutcome] = useState<FormOutcome | null>(null);
  const [pendingInput, setPendingInput] = useState<Promise<void>>();

  usePreventRemove(isDirty && !outcome, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  const closesRecordPage = outcome === 'deleted' && deletion?.closesRecordPage;
  const leaveScreen = useEffectEvent(() => {
    if (closesRecordPage) navigation.dispatch(StackActions.pop(2));
    else navigation.goBack();
  });
  // Navigation waits for the render in which `usePreventRemove` is disabled.
  useEffect(() => {
    if (outcome) leaveScreen();
  }, [outcome]);

  const submitForm = useFormSubmit(form, onSave, () => {
    showToast({ message: savedMessage });
    setOutcome('saved');
  });

  async function handleSave(): Promise<void> {
    await pendingInput;
    await submitForm();
  }

  async function confirmDeletion({
    onDelete,
    deletedMessage,
    ...question
  }: FormDeletion): Promise<void> {
    if (!(await requestConfirmation({ ...question, confirmLabel: 'Delete', isDestructive: true })))
      return;
    const result = await onDelete();
    showToast({ message: result.ok ? deletedMessage : result.refusal.message });
    if (result.ok) setOutcome('deleted');
  }

  return (
    <Screen
      title={title}
      scrollViewRef={scrollViewRef}
      action={<Button label={saveLabel} isBusy={isSubmitting} onPress={handleSave} />}
    >
      <ErrorScrollArea scrollViewRef={scrollViewRef} submitCount={submitCount}>
        <PendingInputContext value={setPendingInput}>{children}</PendingInputContext>
      </ErrorScrollArea>
      {deletion && (
        <Button
          label={deletion.label}
          variant="destructive"
          icon={Trash}
          onPress={() => confirmDeletion(deletion)}
        />
      )}
    </Screen>
  );
}
