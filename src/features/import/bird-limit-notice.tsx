import type { ReactNode } from 'react';

import { STANDARD_BIRD_LIMIT } from '@/domain/limits';
import { Notice } from '@/ui/notice';

import { useOpenScreen } from '../common/use-open-screen';
import { formatList } from './import-text';

interface BirdLimitNoticeProps {
  names: readonly string[];
  consequence: string;
}

export function BirdLimitNotice({ names, consequence }: BirdLimitNoticeProps): ReactNode {
  const openScreen = useOpenScreen();
  if (names.length === 0) return null;
  return (
    <Notice
      title={`Over the limit of ${STANDARD_BIRD_LIMIT} birds in care`}
      message={`${formatList(names)} won’t be added. ${consequence}`}
      actions={[{ label: 'Upgrade', onPress: () => openScreen('/upgrade') }]}
    />
  );
}
