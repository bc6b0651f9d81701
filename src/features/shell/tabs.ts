import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';

import type { TabGroup } from '../common/use-open-screen';

export interface Tab {
  routeName: TabGroup;
  label: string;
  icon: LucideIcon;
  testID: string;
}

export const TABS: readonly Tab[] = [
  { routeName: '(today)', label: 'Today', icon: Sun, testID: 'tab-today' },
  { routeName: '(flock)', label: 'Flock', icon: Bird, testID: 'tab-flock' },
  { routeName: '(records)', label: 'Records', icon: NotebookText, testID: 'tab-records' },
  { routeName: '(settings)', label: 'Settings', icon: Settings, testID: 'tab-settings' },
];
