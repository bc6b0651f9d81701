import { useState, type PropsWithChildren, type ReactNode } from 'react';

import type { MappedColumn } from '@/formats/spreadsheet/sheet';
import { Card } from '@/ui/card';
import { ChoiceChips } from '@/ui/form/choice-field';
import { ListRow } from '@/ui/list-row';
import { toOptions } from '@/ui/options';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { formatColumnSample, getColumnTitle } from './import-text';

interface ColumnsCardProps<Role extends string> extends PropsWithChildren {
  columns: readonly MappedColumn<Role | 'ignored'>[];
  roleLabels: Record<Role | 'ignored', string>;
  /** Any other role belongs to one column, so choosing it moves it from the column that had it. */
  repeatableRoles?: readonly (Role | 'ignored')[];
  detail?: string;
  onChange(roles: (Role | 'ignored')[]): void;
}

export function ColumnsCard<Role extends string>({
  columns,
  roleLabels,
  repeatableRoles = [],
  detail = 'Tap one to change it',
  onChange,
  children,
}: ColumnsCardProps<Role>): ReactNode {
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedColumn = columns[editedIndex];
  const closeEditor = (): void => setEditedIndex(-1);

  function changeRole(newRole: Role | 'ignored'): void {
    const isRepeatable = repeatableRoles.some((role) => role === newRole);
    const roles = columns.map(({ role }) => (role === newRole && !isRepeatable ? 'ignored' : role));
    roles[editedIndex] = newRole;
    closeEditor();
    onChange(roles);
  }

  return (
    <Card title="Columns" detail={detail}>
      {columns.map(
        (column, index) =>
          column.sampleCells.length > 0 && (
            <ListRow
              key={index}
              title={getColumnTitle(column, index)}
              subtitle={formatColumnSample(column)}
              value={roleLabels[column.role]}
              onPress={() => setEditedIndex(index)}
            />
          ),
      )}
      {children}
      {editedColumn && (
        <Sheet title={getColumnTitle(editedColumn, editedIndex)} onClose={closeEditor}>
          <Text color="textMuted">{formatColumnSample(editedColumn)}</Text>
          <ChoiceChips
            label="Read this column as"
            options={toOptions(roleLabels)}
            value={editedColumn.role}
            onChange={changeRole}
          />
        </Sheet>
      )}
    </Card>
  );
}
