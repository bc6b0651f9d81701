import type { ReactNode } from 'react';

import { normalizeName } from '@/domain/text';

import { Chip } from '../chip';
import { Row } from '../layout';

const MAX_SUGGESTION_COUNT = 4;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  text: string;
  onSelect(suggestion: string): void;
}

function filterSuggestions(suggestions: readonly string[], text: string): string[] {
  const query = normalizeName(text);
  if (query === '' || suggestions.includes(text)) return [];
  return suggestions
    .filter((suggestion) => normalizeName(suggestion).includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Shows the `suggestions` that contain `text`. Renders nothing if there are none. */
export function SuggestionChips({ suggestions, text, onSelect }: SuggestionChipsProps): ReactNode {
  const matches = filterSuggestions(suggestions, text);
  if (matches.length === 0) return null;

  return (
    <Row wrap>
      {matches.map((suggestion) => (
        <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
      ))}
    </Row>
  );
}
