import type { PrintablePage } from './print.types';

const FRAME_ID = 'printed-page';

/** Opens the browser's print dialog, which can save a PDF. expo-print would print the app's own screen instead. */
export async function exportPdf({ name, html }: PrintablePage): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: name,
    srcdoc: html,
    inert: true,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove(), 60_000));
  frame.contentWindow?.print();
}
