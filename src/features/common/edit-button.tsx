import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Button } from '@/ui/button';

import { useOpenScreen } from './use-open-screen';

export function EditButton({ editorPath }: { editorPath: `/${string}` }): ReactNode {
  const openScreen = useOpenScreen();
  return (
    <Button label="Edit" variant="secondary" icon={Pencil} onPress={() => openScreen(editorPath)} />
  );
}
