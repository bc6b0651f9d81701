import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

export interface Answer<Value> {
  title: string;
  subtitle: string;
  value: Value;
}

interface QuestionCardProps<Value> {
  question: string;
  hint: string;
  answers: readonly Answer<Value>[];
  onAnswer(value: Value): void;
}

export function QuestionCard<Value>({
  question,
  hint,
  answers,
  onAnswer,
}: QuestionCardProps<Value>): ReactNode {
  return (
    <Card title={question}>
      <Text color="textMuted">{hint}</Text>
      {answers.map(({ value, ...text }, index) => (
        <ListRow key={index} {...text} onPress={() => onAnswer(value)} />
      ))}
    </Card>
  );
}
