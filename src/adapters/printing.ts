import type { FileService } from '@/services/files';
import type { PrintService } from '@/services/printing';
// TODO: implement.
export function createPrintService(_files: FileService): PrintService {
  return {};
}
