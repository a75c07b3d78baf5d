import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-rules';
import type { PrintablePage } from './print.types';

/** Makes a PDF of the page and opens the share sheet, which can also print it. */
export async function exportPdf({ name, html, margin }: PrintablePage): Promise<void> {
  // Android takes the margins from the page's own style sheet; iOS ignores that and needs them here.
  const { uri } = await printToFileAsync({
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: 100,
  });
  const named = new File(Paths.cache, safeFileName(`${name}.pdf`));
  if (named.exists) named.delete();
  await new File(uri).move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
