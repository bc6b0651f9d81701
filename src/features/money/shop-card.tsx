import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { countEggs } from '@/domain/eggs';
import type { Currency } from '@/domain/schemas/fields';
import { compareWithShop, getShopDozenPrice } from '@/domain/shop-comparison';
import { useDays, useSettings } from '@/store/hooks';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { formatCount, formatMoney } from '@/ui/format';
import { ListCard } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { useOpenScreen } from '../common/use-open-screen';
import { AmountBar } from './amount-bar';
import type { MoneyPeriodProps } from './money-figures';

function describeSaving(savingMinor: number, currency: Currency): string {
  if (savingMinor === 0) return 'You break even';
  const amountText = formatMoney(Math.abs(savingMinor), currency);
  return `You’re ${amountText} ${savingMinor > 0 ? 'ahead' : 'behind'}`;
}

function ShopFigures({
  summary,
  eggFilter,
  shopDozenMinor,
}: MoneyPeriodProps & { shopDozenMinor: number }): ReactNode {
  const { currency, earnedMinor, spentMinor } = summary;
  const eggCount = countEggs(useDays('eggDays', eggFilter));
  const comparison = compareWithShop(summary, eggCount, shopDozenMinor);
  if (!comparison) {
    return (
      <Text variant="caption">
        A dozen is {formatMoney(shopDozenMinor, currency)} in the shop. Yours show here once this
        period has both eggs and costs.
      </Text>
    );
  }

  const { ownDozenMinor, keptEggCount, keptValueMinor, savingMinor } = comparison;
  const barScale = { currency, maxMinor: Math.max(ownDozenMinor, shopDozenMinor) };
  return (
    <>
      <AmountBar label="A dozen of yours" amountMinor={ownDozenMinor} {...barScale} />
      <AmountBar label="A dozen in the shop" amountMinor={shopDozenMinor} {...barScale} />
      <Notice
        icon={Scale}
        tone={savingMinor > 0 ? 'success' : 'neutral'}
        title={describeSaving(savingMinor, currency)}
        message={
          `The ${formatCount(keptEggCount, 'egg')} you kept would cost ` +
          `${formatMoney(keptValueMinor, currency)} in the shop. You spent ` +
          `${formatMoney(spentMinor, currency)} and earned ${formatMoney(earnedMinor, currency)}.`
        }
      />
    </>
  );
}

export function ShopCard(props: MoneyPeriodProps): ReactNode {
  const openScreen = useOpenScreen();
  const shopDozenMinor = getShopDozenPrice(useSettings());
  const openShopPrice = (): void => openScreen('/shop-price');
  if (shopDozenMinor === null) {
    return (
      <ListCard
        icon={Scale}
        title="Compare with the shop"
        subtitle="Add the shop price per dozen"
        onPress={openShopPrice}
      />
    );
  }
  return (
    <Card title="Against the shop">
      <ShopFigures {...props} shopDozenMinor={shopDozenMinor} />
      <Button label="Change shop price" variant="text" onPress={openShopPrice} />
    </Card>
  );
}
