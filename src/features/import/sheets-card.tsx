import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

interface SheetsCardProps {
  names: readonly string[];
  selectedNames: readonly string[];
  onChange(selectedNames: string[]): void;
}

export function SheetsCard({ names, selectedNames, onChange }: SheetsCardProps): ReactNode {
  if (names.length < 2) return null;

  function toggleSheet(name: string): void {
    const otherNames = selectedNames.filter((selectedName) => selectedName !== name);
    onChange(selectedNames.includes(name) ? otherNames : [...otherNames, name]);
  }

  return (
    <Card title="Sheets">
      <Row role="group" aria-label="Sheets to import" wrap>
        {names.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            isSelected={selectedNames.includes(name)}
            onPress={() => toggleSheet(name)}
          />
        ))}
      </Row>
      <Text variant="caption">
        If two ticked sheets have the same day, its eggs are added together.
      </Text>
    </Card>
  );
}
