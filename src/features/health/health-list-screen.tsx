import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { sortNewestFirst } from '@/domain/care-history';
import { useActiveFlock } from '@/store/hooks';
import { useIsStackedLayout } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { AdBanner } from '../premium/ad-banner';
import { FlockReportCard } from '../vet-report/report-cards';
import { DiscardNotice } from '../withdrawal/discard-notice';
import { useActiveWithdrawals } from '../withdrawal/use-active-withdrawals';
import { CareEntry } from './care-entry';
import { summarizeHealthEvent } from './health-event-summary';
import { describeRecipients } from './recipient-text';
import { useCareRecords } from './use-care-records';

/** Lists the events of all flocks, since one event can cover birds of several. */
export function HealthListScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const isStacked = useIsStackedLayout();
  const today = useToday();
  const flock = useActiveFlock();
  const records = useCareRecords();
  const withdrawals = useActiveWithdrawals(today);
  if (!flock) return <NoFlockScreen title="Health" />;

  const openNewEvent = (): void => openScreen('/health-event/new');
  const hasReportContent = Object.values(records).some((table) => table.length > 0);
  return (
    <ListScreen
      title="Health"
      action={
        <Button
          label={isStacked ? 'Add' : 'Add health event'}
          aria-label="Add health event"
          icon={Plus}
          onPress={openNewEvent}
        />
      }
      header={
        <>
          <DiscardNotice withdrawals={withdrawals} />
          {hasReportContent && <FlockReportCard flock={flock} />}
        </>
      }
      items={sortNewestFirst(records.healthEvents)}
      renderItem={(event) => (
        <CareEntry
          variant="card"
          recipients={describeRecipients(event, records)}
          {...summarizeHealthEvent(event, today)}
        />
      )}
      emptyState={
        <EmptyState
          icon={HeartPulse}
          title="All well so far"
          message="Note an illness, an injury or a worming here, and Today will say when eggs must be discarded."
          action={{ label: 'Note the first one', onPress: openNewEvent }}
        />
      }
      footer={<AdBanner />}
    />
  );
}
