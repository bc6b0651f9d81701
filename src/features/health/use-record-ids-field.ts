import { useEffect } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
  type UseControllerReturn,
} from 'react-hook-form';

import type { RecordTable } from '@/domain/dataset';
import { useRecords } from '@/store/hooks';

/** Controls a list of ids of `table`. Drops the id of a record that is deleted in another tab. */
export function useRecordIdsField<Values extends FieldValues, Name extends FieldPath<Values>>(
  table: RecordTable,
  controllerProps: UseControllerProps<Values, Name>,
): UseControllerReturn<Values, Name> {
  const controller = useController(controllerProps);
  const records = useRecords(table);
  const { onChange } = controller.field;
  const selectedIds: string[] = controller.field.value;

  useEffect(() => {
    const existingIds = selectedIds.filter((id) => records.some((record) => record.id === id));
    if (existingIds.length < selectedIds.length) onChange(existingIds);
  }, [onChange, records, selectedIds]);

  return controller;
}
