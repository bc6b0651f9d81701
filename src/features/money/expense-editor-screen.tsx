import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { EXPENSE_CATEGORY_LABELS, expenseSchema, type Expense } from '@/domain/schemas/money';
import { deleteExpense, saveExpense } from '@/store/commands/money';
import { useSettings, useStore } from '@/store/hooks';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { MONEY_CODEC } from '@/ui/form/number-codecs';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { toOptions } from '@/ui/options';
import { useToday } from '@/ui/use-today';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { FlockField } from '../flocks/flock-field';
import { CurrencySection } from './currency-section';

const CATEGORY_OPTIONS = toOptions(EXPENSE_CATEGORY_LABELS);

function ExpenseEditor({ id, record, activeFlock }: RecordEditorProps<'expenses'>): ReactNode {
  const store = useStore();
  const date = useToday();
  const { currency } = useSettings();
  const form = useSchemaForm<Expense>(
    expenseSchema,
    record ?? {
      id,
      flockId: activeFlock.id,
      date,
      currency,
      category: 'bedding',
      amountMinor: undefined,
      description: '',
    },
  );
  const { control } = form;
  const selectedCurrency = useWatch({ control, name: 'currency' });

  return (
    <FormScreen
      title={record ? 'Edit expense' : 'New expense'}
      form={form}
      onSave={(expense) => store.execute(saveExpense, expense)}
      savedMessage="Expense saved"
      deletion={
        record && {
          label: 'Delete expense',
          title: 'Delete this expense?',
          message: 'It will no longer count towards what you’ve spent.',
          deletedMessage: 'Expense deleted',
          onDelete: () => store.execute(deleteExpense, id),
        }
      }
    >
      <NumberField
        control={control}
        name="amountMinor"
        label="Amount"
        codec={MONEY_CODEC}
        unit={selectedCurrency}
      />
      <ChoiceField
        control={control}
        name="category"
        label="Category"
        hint="Bags from Feed are already counted."
        options={CATEGORY_OPTIONS}
      />
      <TextField control={control} name="description" label="Description" />
      <DateField control={control} name="date" label="Date" />
      <FlockField control={control} name="flockId" />
      <CurrencySection control={control} name="currency" />
    </FormScreen>
  );
}

export function ExpenseEditorScreen(): ReactNode {
  return <RecordEditorRoute table="expenses" editor={ExpenseEditor} />;
}
