import type { LucideIcon } from 'lucide-react-native';
import Bandage from 'lucide-react-native/icons/bandage';
import Bug from 'lucide-react-native/icons/bug';
import EggOff from 'lucide-react-native/icons/egg-off';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Worm from 'lucide-react-native/icons/worm';

import type { LocalDate } from '@/domain/dates';
import { getConditionLabel, type Condition, type HealthEvent } from '@/domain/schemas/health-event';
import { getWithdrawalEnd } from '@/domain/withdrawal';
import { formatDate, joinDetails } from '@/ui/format';

import type { CareSummary } from './care-entry';

const CONDITION_ICONS: Record<Condition, LucideIcon> = {
  mites: Bug,
  lice: Bug,
  respiratory: Wind,
  sourCrop: Wheat,
  bumblefoot: Footprints,
  eggBinding: EggOff,
  injury: Bandage,
  worming: Worm,
  other: HeartPulse,
};

function getEventStatus(event: HealthEvent, today: LocalDate): CareSummary['status'] {
  if (event.isStillTreating) {
    return event.withdrawalDays === null
      ? { label: 'Still treating', tone: 'neutral' }
      : { label: 'Still treating: discard eggs', tone: 'warning' };
  }
  const end = getWithdrawalEnd(event);
  if (end === null) return undefined;
  return end < today
    ? { label: `Withdrawal ended ${formatDate(end)}`, tone: 'neutral' }
    : { label: `Discard eggs through ${formatDate(end)}`, tone: 'warning' };
}

export function summarizeHealthEvent(event: HealthEvent, today: LocalDate): CareSummary {
  return {
    editorPath: `/health-event/${event.id}`,
    title: getConditionLabel(event),
    date: event.date,
    icon: CONDITION_ICONS[event.condition],
    photoUri: event.photoUri,
    detail: joinDetails([event.product, event.treatment]),
    status: getEventStatus(event, today),
  };
}
