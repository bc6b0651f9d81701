import type { ReactNode } from 'react';

import type { Amount } from '@/domain/amounts';
import { joinWithAnd } from '@/domain/text';
import { useSettings } from '@/store/hooks';
import { formatMoney } from '@/ui/format';
import { Notice } from '@/ui/notice';

interface CurrencyNoticeProps {
  subject: 'bags' | 'amounts';
  excludedSpending: readonly Amount[];
  excludedEarnings?: readonly Amount[];
}

function describeTotals(totals: readonly Amount[], verb: string): string[] {
  return totals.map((total) => `${formatMoney(total.amountMinor, total.currency)} ${verb}`);
}

/** Names the amounts in other currencies that a screen's totals exclude, if there are any. */
export function CurrencyNotice({
  subject,
  excludedSpending,
  excludedEarnings = [],
}: CurrencyNoticeProps): ReactNode {
  const { currency } = useSettings();
  const descriptions = [
    ...describeTotals(excludedSpending, 'spent'),
    ...describeTotals(excludedEarnings, 'earned'),
  ];
  if (descriptions.length === 0) return null;
  return (
    <Notice
      title={`Only ${subject} in ${currency} are counted`}
      message={`Other currencies aren’t converted. Left out: ${joinWithAnd(descriptions)}.`}
    />
  );
}
