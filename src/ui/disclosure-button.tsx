import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';

import { Button } from './button';

interface DisclosureButtonProps {
  label: string;
  isExpanded: boolean;
  onChange(isExpanded: boolean): void;
}

export function DisclosureButton({
  label,
  isExpanded,
  onChange,
}: DisclosureButtonProps): ReactNode {
  return (
    <Button
      label={label}
      variant="text"
      icon={isExpanded ? ChevronUp : ChevronDown}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
