import { useState, type ReactNode } from 'react';

import { SwitchRow } from '@/ui/form/switch-row';

import { getDevFlag, setDevFlag, type DevFlag } from './dev-flags';

export function DevFlagSwitch({ flag, label }: { flag: DevFlag; label: string }): ReactNode {
  const [value, setValue] = useState(() => getDevFlag(flag));

  function handleChange(nextValue: boolean): void {
    setDevFlag(flag, nextValue);
    setValue(nextValue);
  }

  return <SwitchRow label={label} value={value} onChange={handleChange} />;
}
