import type { ReactNode } from 'react';

import type { EggColumnRole } from '@/formats/egg-log/column-roles';
import type { TableMapping } from '@/formats/egg-log/read-egg-log';

import { formatColumnSample, formatList, getColumnTitle } from './import-text';
import { QuestionCard, type Answer } from './question-card';

interface CountQuestionProps {
  mapping: TableMapping;
  /** Where the table starts. Set only if the file has several tables. */
  location: string | undefined;
  onAnswer(roles: EggColumnRole[]): void;
}

function listAnswers({ columns, countCandidateIndexes }: TableMapping): Answer<EggColumnRole[]>[] {
  const candidates = columns
    .map((column, index) => ({
      index,
      title: getColumnTitle(column, index),
      subtitle: formatColumnSample(column),
    }))
    .filter(({ index }) => countCandidateIndexes?.includes(index));
  const candidateIndexes = candidates.map(({ index }) => index);
  const candidateTitles = formatList(candidates.map(({ title }) => title));
  const assignRole = (role: EggColumnRole, indexes: readonly number[]): EggColumnRole[] =>
    columns.map((column, index) => (indexes.includes(index) ? role : column.role));

  const answers = candidates.map(({ index, ...text }) => ({
    ...text,
    value: assignRole('total', [index]),
  }));
  if (candidates.length > 1) {
    const value = assignRole('subtotal', candidateIndexes);
    answers.push({ title: 'Add them together', subtitle: candidateTitles, value });
  }
  if (candidates.length > 0) {
    const value = assignRole('hen', candidateIndexes);
    const title = candidates.length > 1 ? 'Each is a hen' : 'It’s a hen’s name';
    answers.push({ title, subtitle: candidateTitles, value });
  }
  const value = assignRole('ignored', candidateIndexes);
  return [...answers, { title: 'There’s no count', subtitle: 'Each line is one egg', value }];
}

export function CountQuestion({ mapping, location, onAnswer }: CountQuestionProps): ReactNode {
  const answers = listAnswers(mapping);
  if (location) {
    const value = mapping.columns.map((): EggColumnRole => 'ignored');
    answers.push({ title: 'These aren’t eggs laid', subtitle: 'Leave this table out', value });
  }
  return (
    <QuestionCard
      question="Which column is the egg count?"
      hint={`The headings don’t make it clear${location ? ` (${location})` : ''}.`}
      answers={answers}
      onAnswer={onAnswer}
    />
  );
}
