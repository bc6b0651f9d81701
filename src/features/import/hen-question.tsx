import type { ReactNode } from 'react';

import type { EggColumnRole } from '@/formats/egg-log/column-roles';
import type { TableMapping } from '@/formats/egg-log/read-egg-log';

import { formatList } from './import-text';
import { QuestionCard } from './question-card';

interface HenQuestionProps {
  mapping: TableMapping;
  onAnswer(roles: EggColumnRole[]): void;
}

export function HenQuestion({ mapping, onAnswer }: HenQuestionProps): ReactNode {
  const { columns, ambiguousHenIndexes } = mapping;
  if (ambiguousHenIndexes.length === 0) return null;

  const headings = columns
    .filter((_, index) => ambiguousHenIndexes.includes(index))
    .map((column) => `“${column.heading}”`);
  const assignRole = (role: EggColumnRole): EggColumnRole[] =>
    columns.map((column, index) => (ambiguousHenIndexes.includes(index) ? role : column.role));

  return (
    <QuestionCard
      question={
        headings.length > 1 ? `Are ${formatList(headings)} hens?` : `Is ${headings[0]} a hen?`
      }
      hint="The file has no total to check against. You can also set each column below."
      answers={[
        { title: 'Yes', subtitle: 'Count the marks as eggs', value: assignRole('hen') },
        { title: 'No', subtitle: 'Leave the marks out', value: assignRole('ignored') },
      ]}
      onAnswer={onAnswer}
    />
  );
}
