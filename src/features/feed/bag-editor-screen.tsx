import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getToday } from '@/domain/dates';
import { feedBagSchema, type FeedBag } from '@/domain/schemas/feed-bag';
import type { Currency } from '@/domain/schemas/fields';
import { deleteFeedBag, saveFeedBag } from '@/store/commands/feed';
import { useSettings, useStore } from '@/store/hooks';
import { DateField } from '@/ui/form/date-field';
import { FormScreen } from '@/ui/form/form-screen';
import { createWeightCodec, MONEY_CODEC } from '@/ui/form/number-codecs';
import { NumberField } from '@/ui/form/number-field';
import { TextField } from '@/ui/form/text-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';

import { RecordEditorRoute, type RecordEditorProps } from '../common/record-editor-route';
import { FlockField } from '../flocks/flock-field';
import { CurrencySection } from '../money/currency-section';
import { useFlockBags } from './use-flock-bags';

const COMMON_FEED_TYPES = [
  'Layer pellets',
  'Layer mash',
  'Grower pellets',
  'Chick crumbs',
  'Mixed corn',
];

/** A new bag repeats `lastBag`, except for a price that is not in `currency`. */
function getDefaultValues(lastBag: FeedBag | undefined, currency: Currency): Partial<FeedBag> {
  return {
    brand: lastBag?.brand ?? '',
    type: lastBag?.type ?? '',
    weightKg: lastBag?.weightKg,
    priceMinor: lastBag?.currency === currency ? lastBag.priceMinor : undefined,
    currency,
    openedOn: getToday(),
    finishedOn: null,
  };
}

function BagEditor({ id, record, activeFlock }: RecordEditorProps<'feedBags'>): ReactNode {
  const store = useStore();
  const { currency, weightUnit } = useSettings();
  const bags = useFlockBags(activeFlock.id);
  const form = useSchemaForm<FeedBag>(
    feedBagSchema,
    record ?? { ...getDefaultValues(bags[0], currency), id, flockId: activeFlock.id },
  );
  const { control } = form;
  const selectedCurrency = useWatch({ control, name: 'currency' });
  const brands = [...new Set(bags.map((bag) => bag.brand))];
  const feedTypes = [...new Set([...bags.map((bag) => bag.type), ...COMMON_FEED_TYPES])];

  return (
    <FormScreen
      title={record ? 'Edit bag' : 'New bag'}
      form={form}
      onSave={(bag) => store.execute(saveFeedBag, bag)}
      savedMessage="Bag saved"
      deletion={
        record && {
          label: 'Delete bag',
          title: 'Delete this bag?',
          message: 'Its price will no longer count towards your feed costs.',
          deletedMessage: 'Bag deleted',
          onDelete: () => store.execute(deleteFeedBag, id),
        }
      }
    >
      <TextField
        control={control}
        name="brand"
        label="Brand"
        autoCapitalize="words"
        suggestions={brands}
      />
      <TextField control={control} name="type" label="Type" suggestions={feedTypes} />
      <NumberField
        control={control}
        name="weightKg"
        label="Weight"
        codec={createWeightCodec(weightUnit)}
        unit={weightUnit}
      />
      <NumberField
        control={control}
        name="priceMinor"
        label="Price"
        codec={MONEY_CODEC}
        unit={selectedCurrency}
      />
      <DateField control={control} name="openedOn" label="Opened" />
      <DateField
        control={control}
        name="finishedOn"
        label="Finished"
        placeholder="Still open"
        isOptional
      />
      <FlockField control={control} name="flockId" />
      <CurrencySection control={control} name="currency" />
    </FormScreen>
  );
}

export function BagEditorScreen(): ReactNode {
  return <RecordEditorRoute table="feedBags" editor={BagEditor} />;
}
