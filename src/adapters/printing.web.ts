import type { PrintService } from '@/services/printing';

/** Resolves when the frame has loaded `html`. The sandbox allows printing but no script. */
function loadHiddenFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

/** expo-print's web module ignores `html` and prints the app's page, so a frame is printed instead. */
export function createPrintService(): PrintService {
  // `print` can return while its dialog is open, so the frame stays until the next call.
  let frame: HTMLIFrameElement | undefined;
  return {
    async printDocument({ html }) {
      frame?.remove();
      frame = await loadHiddenFrame(html);
      frame.contentWindow?.print();
    },
  };
}
