import type { ReactNode } from 'react';

import { classifyHeading } from '@/formats/egg-log/classify-heading';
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

type Columns = TableMapping['columns'];

function listAnswers({ columns, countCandidateIndexes }: TableMapping): Answer<EggColumnRole[]>[] {
  const candidates = columns.filter((_, index) => countCandidateIndexes?.includes(index));
  const addends = candidates.filter(({ heading }) => classifyHeading(heading) !== 'total');
  const hens = candidates.filter(({ heading }) => classifyHeading(heading) === 'unknown');

  const formatTitles = (selection: Columns): string =>
    formatList(selection.map((column) => getColumnTitle(column, columns.indexOf(column))));
  const assignRole = (role: EggColumnRole, selection: Columns): EggColumnRole[] =>
    columns.map((column) => (selection.includes(column) ? role : column.role));

  const answers = candidates.map((column) => ({
    title: formatTitles([column]),
    subtitle: formatColumnSample(column),
    value: assignRole('total', [column]),
  }));
  if (addends.length > 1) {
    const value = assignRole('subtotal', addends);
    answers.push({ title: 'Add them together', subtitle: formatTitles(addends), value });
  }
  if (hens.length > 0) {
    const title = hens.length > 1 ? 'Each is a hen' : 'It’s a hen’s name';
    answers.push({ title, subtitle: formatTitles(hens), value: assignRole('hen', hens) });
  }
  const value = assignRole('ignored', candidates);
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
