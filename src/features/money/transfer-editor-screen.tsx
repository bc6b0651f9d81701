import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getToday } from '@/domain/dates';
import { eggTransferSchema, TRANSFER_KIND_LABELS, type EggTransfer } from '@/domain/schemas/money';
import { EGGS_PER_DOZEN } from '@/domain/shop-comparison';
import { deleteEggTransfer, saveEggTransfer } from '@/store/commands/money';
import { useStore } from '@/store/hooks';
import type { StoreReader } from '@/store/reader';
import { ChoiceField } from '@/ui/form/choice-field';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { MONEY_CODEC } from '@/ui/form/number-codecs';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { toOptions } from '@/ui/options';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { FlockField } from '../flocks/flock-field';
import { CurrencySection } from './currency-section';
import { TransferWarning } from './transfer-warning';

const KIND_OPTIONS = toOptions(TRANSFER_KIND_LABELS);

/** A new sale repeats the egg count and amount of the last one in the current currency. */
function getDefaultValues(reader: StoreReader): Partial<EggTransfer> {
  const { currency } = reader.getSettings();
  const lastSale = reader
    .listRecords('eggTransfers')
    .findLast((transfer) => transfer.kind === 'sale' && transfer.currency === currency);
  return {
    kind: 'sale',
    date: getToday(),
    eggCount: lastSale?.eggCount ?? EGGS_PER_DOZEN,
    amountMinor: lastSale?.amountMinor,
    currency,
    recipient: '',
  };
}

function listRecipients(reader: StoreReader): string[] {
  const transfers = reader.listRecords('eggTransfers');
  return [...new Set(transfers.flatMap((transfer) => transfer.recipient ?? []))];
}

function TransferEditor({ id, record, activeFlock }: RecordEditorProps<'eggTransfers'>): ReactNode {
  const store = useStore();
  const form = useSchemaForm<EggTransfer>(
    eggTransferSchema,
    record ?? { ...getDefaultValues(store), id, flockId: activeFlock.id },
  );
  const { control } = form;
  const [kind, date, flockId, currency] = useWatch({
    control,
    name: ['kind', 'date', 'flockId', 'currency'],
  });
  const kindName = kind === 'sale' ? 'Sale' : 'Gift';

  return (
    <FormScreen
      title={record ? `Edit ${kind}` : `New ${kind}`}
      form={form}
      onSave={(transfer) => store.execute(saveEggTransfer, transfer)}
      savedMessage={`${kindName} saved`}
      deletion={
        record && {
          label: `Delete ${kind}`,
          title: `Delete this ${kind}?`,
          message: 'Your daily egg counts stay as they are.',
          deletedMessage: `${kindName} deleted`,
          onDelete: () => store.execute(deleteEggTransfer, id),
        }
      }
    >
      <TransferWarning flockId={flockId} date={date} />
      <DateField control={control} name="date" label="Date" />
      <FlockField control={control} name="flockId" />
      <ChoiceField control={control} name="kind" label="The eggs were" options={KIND_OPTIONS} />
      <NumberField control={control} name="eggCount" label="Eggs" />
      {kind === 'sale' && (
        <NumberField
          control={control}
          name="amountMinor"
          label="Amount"
          hint="What you were paid for all of them."
          codec={MONEY_CODEC}
          unit={currency}
        />
      )}
      <TextField
        control={control}
        name="recipient"
        label="To"
        suggestions={listRecipients(store)}
      />
      {kind === 'sale' && <CurrencySection control={control} name="currency" />}
    </FormScreen>
  );
}

export function TransferEditorScreen(): ReactNode {
  return <RecordEditorRoute table="eggTransfers" editor={TransferEditor} />;
}
