import type { ReactNode } from 'react';

import { BirdPreview } from './bird-preview';
import { EggPreview } from './egg-preview';
import { prepareBirdImport, prepareEggImport } from './prepare-import';
import { PreviewScreen } from './preview-screen';

export default function ImportScreen({ subject }: { subject: 'eggs' | 'birds' }): ReactNode {
  return subject === 'eggs' ? (
    <PreviewScreen title="Import eggs" prepareImport={prepareEggImport} content={EggPreview} />
  ) : (
    <PreviewScreen title="Import birds" prepareImport={prepareBirdImport} content={BirdPreview} />
  );
}
