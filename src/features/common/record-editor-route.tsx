import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactNode } from 'react';

import type { RecordTable, RecordTypes } from '@/domain/dataset';
import type { Flock } from '@/domain/schemas/flock';
import { createId } from '@/store/create-id';
import { useActiveFlock, useStore } from '@/store/hooks';

import { NoFlockScreen } from '../flocks/no-flock-screen';
import { MissingRecordScreen } from './missing-record-screen';

export interface RecordEditorProps<Table extends RecordTable> {
  /** The record's id, newly created if `record` is undefined. */
  id: string;
  /** The record as it was when the editor opened, or undefined for a new one. */
  record: RecordTypes[Table] | undefined;
  activeFlock: Flock;
}

interface RecordEditorRouteProps<Table extends RecordTable> {
  table: Table;
  editor: ComponentType<RecordEditorProps<Table>>;
}

/** Resolves the route's `id` parameter, which is a record id or "new", and renders `editor`. */
export function RecordEditorRoute<Table extends RecordTable>({
  table,
  editor: Editor,
}: RecordEditorRouteProps<Table>): ReactNode {
  const store = useStore();
  const activeFlock = useActiveFlock();
  const { id: routeId = 'new' } = useLocalSearchParams<{ id?: string }>();
  const [id] = useState(() => (routeId === 'new' ? createId() : routeId));
  const [record] = useState(() => store.getRecord(table, id));

  if (routeId !== 'new' && !record) return <MissingRecordScreen />;
  if (!activeFlock) return <NoFlockScreen title="Records" />;
  return <Editor id={id} record={record} activeFlock={activeFlock} />;
}
