import type { ReactNode } from 'react';

import { settingsSchema, type Settings } from '@/domain/schemas/settings';
import { getShopDozenPrice } from '@/domain/shop-comparison';
import { setShopDozenPrice } from '@/store/commands/money';
import { useSettings, useStore } from '@/store/hooks';
import { FormScreen } from '@/ui/form/form-screen';
import { MONEY_CODEC } from '@/ui/form/number-codecs';
import { NumberField } from '@/ui/form/number-field';
import { useSchemaForm } from '@/ui/form/use-schema-form';

const formSchema = settingsSchema.pick(['shopDozenPriceMinor']);

export function ShopPriceScreen(): ReactNode {
  const store = useStore();
  const settings = useSettings();
  const form = useSchemaForm<Pick<Settings, 'shopDozenPriceMinor'>>(formSchema, {
    shopDozenPriceMinor: getShopDozenPrice(settings),
  });
  return (
    <FormScreen
      title="Shop price"
      form={form}
      onSave={(values) => store.execute(setShopDozenPrice, values.shopDozenPriceMinor)}
      savedMessage="Shop price saved"
    >
      <NumberField
        control={form.control}
        name="shopDozenPriceMinor"
        label="Shop price per dozen"
        hint="What you’d pay for eggs as good as yours. Leave it blank to turn the comparison off."
        codec={MONEY_CODEC}
        unit={settings.currency}
      />
    </FormScreen>
  );
}
