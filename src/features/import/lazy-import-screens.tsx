import { lazy, Suspense, type ReactNode } from 'react';

// The parsers and previews stay out of the script that the browser loads at launch.
const ImportScreen = lazy(() => import('./import-screen'));

export function EggImportScreen(): ReactNode {
  return (
    <Suspense>
      <ImportScreen subject="eggs" />
    </Suspense>
  );
}

export function BirdImportScreen(): ReactNode {
  return (
    <Suspense>
      <ImportScreen subject="birds" />
    </Suspense>
  );
}
