import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { DisclosureButton } from '../disclosure-button';
import { Column, Row } from '../layout';

interface MoreSectionProps<Values extends FieldValues> extends PropsWithChildren {
  control: Control<Values>;
  /** The fields inside the section. An error in one of them expands it. */
  fieldNames: readonly (keyof Values)[];
  isInitiallyExpanded?: boolean;
}

/** Collapses a form's optional fields. They stay mounted, so they keep their typed text. */
export function MoreSection<Values extends FieldValues>({
  control,
  fieldNames,
  isInitiallyExpanded = false,
  children,
}: MoreSectionProps<Values>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { errors } = useFormState({ control });
  if (!isExpanded && fieldNames.some((name) => name in errors)) setIsExpanded(true);
  return (
    <>
      <Row>
        <DisclosureButton label="More" isExpanded={isExpanded} onChange={setIsExpanded} />
      </Row>
      <Column gap="md" style={{ display: isExpanded ? 'flex' : 'none' }}>
        {children}
      </Column>
    </>
  );
}
