import type { ReactNode } from 'react';

import { BirdPreview } from './bird-preview';
import { prepareBirdImport } from './prepare-import';
import { PreviewScreen } from './preview-screen';

export function BirdImportScreen(): ReactNode {
  return (
    <PreviewScreen title="Import birds" prepareImport={prepareBirdImport} content={BirdPreview} />
  );
}
