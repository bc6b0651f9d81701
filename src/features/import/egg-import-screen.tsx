import type { ReactNode } from 'react';

import { EggPreview } from './egg-preview';
import { prepareEggImport } from './prepare-import';
import { PreviewScreen } from './preview-screen';

export function EggImportScreen(): ReactNode {
  return (
    <PreviewScreen title="Import eggs" prepareImport={prepareEggImport} content={EggPreview} />
  );
}
