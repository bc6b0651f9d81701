import { formatBirdAge } from '@/domain/age';
import { selectBirdHistory, selectFlockHistory, type CareRecords } from '@/domain/care-history';
import { countBroodingChicks } from '@/domain/chicks';
import { listPendingDoses } from '@/domain/doses';
import { BIRD_STATUS_LABELS, type Bird } from '@/domain/schemas/bird';
import { SPECIES_LABELS } from '@/domain/schemas/fields';
import type { Flock } from '@/domain/schemas/flock';
import { getVaccineLabel } from '@/domain/schemas/vaccination';
import { joinWithAnd } from '@/domain/text';
import { listActiveWithdrawals } from '@/domain/withdrawal';
import type { Report } from '@/formats/report/report';
import { formatNumber } from '@/ui/format';

import {
  listRecipientNames,
  MAX_LISTED_NAME_COUNT,
  NO_RECIPIENT_TEXT,
  type Recipients,
} from '../health/recipient-text';
import { includesAll } from '../health/selection';
import { describeWithdrawals } from '../withdrawal/withdrawal-text';
import {
  createBirdTable,
  createTreatmentTable,
  createVaccinationTable,
  formatReportDate,
  type ReportContext,
} from './report-tables';
import { createBirdWeightTable, createFlockWeightTable } from './weight-tables';

const COMMON_TEXT = {
  category: 'Health history',
  footer:
    'From the keeper’s own records in Poultry Flock Tracker. Withdrawal days are as the keeper entered them.',
};

function formatNextDose(history: CareRecords): string | undefined {
  const [dose] = listPendingDoses(history);
  return dose && `${getVaccineLabel(dose.vaccination)}, ${formatReportDate(dose.dueDate)}`;
}

/** Names every recipient, but counts `flockBirds` if they are many and all included. */
function formatRecipients(
  recipients: Recipients,
  records: CareRecords,
  flockBirds: readonly Bird[],
): string {
  const flockBirdIds = flockBirds.map(({ id }) => id);
  if (
    flockBirdIds.length <= MAX_LISTED_NAME_COUNT ||
    !includesAll(recipients.birdIds, flockBirdIds)
  ) {
    return joinWithAnd(listRecipientNames(recipients, records)) || NO_RECIPIENT_TEXT;
  }
  const birdIds = recipients.birdIds.filter((id) => !flockBirdIds.includes(id));
  const otherNames = listRecipientNames({ ...recipients, birdIds }, records);
  return joinWithAnd([`All ${flockBirdIds.length} birds now in care`, ...otherNames]);
}

export function createBirdReport(bird: Bird, context: ReportContext): Report {
  const { records, flocks, today, weightUnit } = context;
  const history = selectBirdHistory(records, bird.id);
  return {
    ...COMMON_TEXT,
    title: bird.name,
    dateText: formatReportDate(today),
    facts: {
      Species: SPECIES_LABELS[bird.species],
      Breed: bird.breed,
      Hatched: formatReportDate(bird.hatchDate),
      Age: formatBirdAge(bird, today),
      Status: BIRD_STATUS_LABELS[bird.status],
      Flock: flocks.find((flock) => flock.id === bird.flockId)?.name,
      'Next dose': formatNextDose(history),
      Notes: bird.notes,
    },
    warnings: describeWithdrawals(listActiveWithdrawals(history, today)),
    tables: [
      createTreatmentTable(history.healthEvents),
      createVaccinationTable(history.vaccinations),
      createBirdWeightTable(bird, weightUnit),
    ],
  };
}

export function createFlockReport(flock: Flock, context: ReportContext): Report {
  const { records, today, weightUnit } = context;
  const history = selectFlockHistory(records, flock.id);
  const chickCount = countBroodingChicks(history.chickBatches);
  return {
    ...COMMON_TEXT,
    title: flock.name,
    dateText: formatReportDate(today),
    facts: {
      'Birds in care': formatNumber(history.birds.length),
      'In the brooder': chickCount > 0 ? formatNumber(chickCount) : null,
      'Next dose': formatNextDose(history),
    },
    warnings: describeWithdrawals(listActiveWithdrawals(records, today, flock.id)),
    tables: [
      createBirdTable(history.birds, today),
      createTreatmentTable(history.healthEvents, (event) =>
        formatRecipients(event, records, history.birds),
      ),
      createVaccinationTable(history.vaccinations, (vaccination) =>
        formatRecipients(vaccination, records, history.birds),
      ),
      createFlockWeightTable(history.birds, weightUnit),
    ],
  };
}
