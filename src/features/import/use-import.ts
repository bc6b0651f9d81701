import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { isEmptyPlan } from '@/domain/import/import-plan';
import { createJob, createJobStage, type Job } from '@/domain/job';
import type { Sheet } from '@/formats/spreadsheet/sheet';
import { useServices } from '@/services/services';
import { useStore } from '@/store/hooks';
import type { StoreReader } from '@/store/reader';
import { useToast } from '@/ui/toast';

import { useJob } from '../common/use-job';
import { commitImport, undoLastImport } from './commit-import';
import { describeImportResult } from './import-text';
import { IMPORT_MESSAGES, READ_MESSAGES, UNDO_MESSAGES } from './job-messages';
import type { Spreadsheet } from './picked-spreadsheet';
import type { ImportPreview } from './prepare-import';

export type PrepareImport<Options, Preview> = (
  reader: StoreReader,
  sheets: readonly Sheet[],
  options: Partial<Options>,
  job: Job,
) => Promise<Preview>;

export interface PreviewProps<Options, Preview> {
  preview: Preview;
  /** The options that produced `preview`. */
  options: Partial<Options>;
  onChange(changes: Partial<Options>): void;
}

interface ImportState<Options, Preview> extends PreviewProps<Options, Preview | null> {
  jobState: ReturnType<typeof useJob>['jobState'];
  onConfirm(): void;
}

/** Previews the import of `spreadsheet` under the keeper's options, and commits it on request. */
export function useImport<Options, Preview extends ImportPreview>(
  { fileName, sheets }: Spreadsheet,
  prepareImport: PrepareImport<Options, Preview>,
): ImportState<Options, Preview> {
  const store = useStore();
  const { files } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const { jobState, runJob } = useJob();
  const [options, setOptions] = useState<Partial<Options>>({});
  const [preview, setPreview] = useState<Preview | null>(null);

  function updatePreview(changes: Partial<Options>): Promise<void> {
    return runJob(READ_MESSAGES, async (job) => {
      const changedOptions = { ...options, ...changes };
      setPreview(await prepareImport(store, sheets, changedOptions, job));
      setOptions(changedOptions);
    });
  }

  // Birds, eggs and the tier can change while another screen has the focus.
  const refreshPreview = useEffectEvent(() => updatePreview({}));
  useEffect(() => {
    if (isFocused) void refreshPreview();
  }, [isFocused]);

  async function undoFromToast(): Promise<void> {
    try {
      await undoLastImport(store, files, createJob());
      showToast({ message: UNDO_MESSAGES.successMessage });
    } catch {
      showToast({ message: `${UNDO_MESSAGES.failureTitle}. Try again from Settings.` });
    }
  }

  function confirmImport(): Promise<void> {
    return runJob(IMPORT_MESSAGES, async (job) => {
      // The egg button works on this screen too, so the plan is made again from current records.
      const currentPreview = await prepareImport(
        store,
        sheets,
        options,
        createJobStage(job, 0, 0.8),
      );
      await commitImport(store, files, currentPreview, fileName, createJobStage(job, 0.8, 1));
      const { plan } = currentPreview;
      showToast({
        message: describeImportResult(plan),
        action: isEmptyPlan(plan) ? undefined : { label: 'Undo', onPress: undoFromToast },
      });
      navigation.goBack();
    });
  }

  return { preview, options, jobState, onChange: updatePreview, onConfirm: confirmImport };
}
