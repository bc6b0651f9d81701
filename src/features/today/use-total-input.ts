import { useState } from 'react';

import { parseDecimal } from '@/domain/decimal';
import { applyTotal, createEggDay } from '@/domain/eggs';
import { catchRefusal } from '@/domain/refusal';
import { clearDay, setDayTotal } from '@/store/commands/eggs';
import { useDay, useStore } from '@/store/hooks';
import type { DayKey } from '@/store/transaction';

/** A number that is being typed. An undefined total means that the day has no entry. */
interface Draft {
  text: string;
  error: string | undefined;
  /** The total before the first keystroke. */
  initialTotal: number | undefined;
  /** The total after the last keystroke. Any other change of the total discards the draft. */
  storedTotal: number | undefined;
}

interface TotalInput {
  total: number;
  text: string;
  error: string | undefined;
  handleChangeText(text: string): void;
  handleBlur(): void;
}

/**
 * Saves a valid number on each keystroke, so that none can be left unsaved.
 * Blank or refused text also reverts the keystrokes that led to it: "2.5" does not leave 2.
 */
export function useTotalInput({ flockId, date }: DayKey): TotalInput {
  const store = useStore();
  const day = useDay('eggDays', flockId, date);
  const [draft, setDraft] = useState<Draft | null>(null);
  if (draft && draft.storedTotal !== day?.total) setDraft(null);

  function saveTotal(total: number | undefined): void {
    if (total === undefined) void store.execute(clearDay, { flockId, date });
    else void store.execute(setDayTotal, { flockId, date, total });
  }

  function handleChangeText(text: string): void {
    const continuesDraft = draft && (text.startsWith(draft.text) || draft.text.startsWith(text));
    const initialTotal = continuesDraft ? draft.initialTotal : day?.total;
    const result = catchRefusal(() =>
      applyTotal(day ?? createEggDay(flockId, date), parseDecimal(text)),
    );
    saveTotal(result.ok ? result.value.total : initialTotal);
    setDraft({
      text,
      error: result.ok || text.trim() === '' ? undefined : result.refusal.message,
      initialTotal,
      storedTotal: store.getDay('eggDays', flockId, date)?.total,
    });
  }

  function handleBlur(): void {
    if (!draft?.error) setDraft(null);
  }

  const total = day?.total ?? 0;
  const text = draft?.text ?? String(total);
  return { total, text, error: draft?.error, handleChangeText, handleBlur };
}
