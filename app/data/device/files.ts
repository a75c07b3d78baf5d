import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { refuseIfTooLarge, safeFileName, type TextFile } from './file-rules';

/** Opens the share sheet; the web twin downloads the file. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, safeFileName(name));
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** The text of a file that the user picks, or nothing if they cancel. */
export async function pickFile(): Promise<string | undefined> {
  // Apps label CSV and FHIR files too unevenly to filter by type.
  const [picked] = (await getDocumentAsync()).assets ?? [];
  if (!picked) return undefined;
  const copy = new File(picked.uri);
  try {
    refuseIfTooLarge(copy.size);
    return await copy.text();
  } finally {
    copy.delete();
  }
}
