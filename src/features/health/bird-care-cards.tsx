import type { ReactNode } from 'react';

import { selectBirdHistory } from '@/domain/care-history';
import { listPendingDoses } from '@/domain/doses';
import type { Bird } from '@/domain/schemas/bird';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { summarizeVaccination } from '../vaccinations/vaccination-summary';
import { BirdReportCard } from '../vet-report/report-cards';
import { DiscardNotice } from '../withdrawal/discard-notice';
import { useActiveWithdrawals } from '../withdrawal/use-active-withdrawals';
import { CareHistoryCard } from './care-history-card';
import { summarizeHealthEvent } from './health-event-summary';
import { useCareRecords } from './use-care-records';

export function BirdCareCards({ bird }: { bird: Bird }): ReactNode {
  const openScreen = useOpenScreen();
  const today = useToday();
  const history = selectBirdHistory(useCareRecords(), bird.id);
  const pendingDoses = listPendingDoses(history);
  const withdrawals = useActiveWithdrawals(today).filter(
    (withdrawal) => withdrawal.bird?.id === bird.id,
  );
  return (
    <>
      <DiscardNotice withdrawals={withdrawals} />
      <CareHistoryCard
        title="Health events"
        items={history.healthEvents}
        summarizeItem={(event) => summarizeHealthEvent(event, today)}
        addAction={{
          label: 'Add health event',
          onPress: () => openScreen(`/health-event/new?birdId=${bird.id}`),
        }}
      />
      <CareHistoryCard
        title="Vaccinations"
        items={history.vaccinations}
        summarizeItem={(vaccination) => summarizeVaccination(vaccination, pendingDoses, today)}
        addAction={{
          label: 'Add vaccination',
          onPress: () => openScreen(`/vaccination/new?birdId=${bird.id}`),
        }}
      />
      <BirdReportCard bird={bird} />
    </>
  );
}
