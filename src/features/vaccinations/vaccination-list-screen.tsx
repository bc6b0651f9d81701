import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';

import { sortNewestFirst } from '@/domain/care-history';
import { isDoseDue } from '@/domain/doses';
import { useActiveFlock } from '@/store/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListScreen } from '@/ui/list-screen';
import { Notice } from '@/ui/notice';
import { useToday } from '@/ui/use-today';

import { useOpenScreen } from '../common/use-open-screen';
import { NoFlockScreen } from '../flocks/no-flock-screen';
import { CareEntry } from '../health/care-entry';
import { describeRecipients } from '../health/recipient-text';
import { useCareRecords } from '../health/use-care-records';
import { AdBanner } from '../premium/ad-banner';
import { PermissionNotice } from '../reminders/permission-notice';
import { useCreateDoseNotice } from './use-create-dose-notice';
import { usePendingDoses } from './use-pending-doses';
import { summarizeVaccination } from './vaccination-summary';

export function VaccinationListScreen(): ReactNode {
  const openScreen = useOpenScreen();
  const today = useToday();
  const flock = useActiveFlock();
  const records = useCareRecords();
  const pendingDoses = usePendingDoses();
  const createDoseNotice = useCreateDoseNotice();
  if (!flock) return <NoFlockScreen title="Vaccinations" />;

  const openNewVaccination = (): void => openScreen('/vaccination/new');
  const dueDoses = pendingDoses.filter((dose) => isDoseDue(dose, today));
  return (
    <ListScreen
      title="Vaccinations"
      action={
        <Button label="Add" aria-label="Add vaccination" icon={Plus} onPress={openNewVaccination} />
      }
      header={
        <>
          <PermissionNotice />
          {dueDoses.map((dose) => (
            <Notice key={dose.vaccination.id} {...createDoseNotice(dose)} />
          ))}
        </>
      }
      items={sortNewestFirst(records.vaccinations)}
      renderItem={(vaccination) => (
        <CareEntry
          variant="card"
          recipients={describeRecipients(vaccination, records)}
          {...summarizeVaccination(vaccination, pendingDoses, today)}
        />
      )}
      emptyState={
        <EmptyState
          icon={Syringe}
          title="No vaccinations yet"
          message="Keep each vaccine with its batch number, and see when the next dose is due."
          action={{ label: 'Record the first one', onPress: openNewVaccination }}
        />
      }
      footer={<AdBanner />}
    />
  );
}
