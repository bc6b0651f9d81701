import { useRecords } from '@/store/hooks';
import type { Option } from '@/ui/options';

export function useFlockOptions(): Option<string>[] {
  return useRecords('flocks').map((flock) => ({ value: flock.id, label: flock.name }));
}
