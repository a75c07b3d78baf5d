import { getDocumentAsync } from 'expo-document-picker';
import { refuseIfTooLarge, safeFileName, type TextFile } from './file-rules';

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  // Some browsers start the download only after the click has returned.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function pickFile(): Promise<string | undefined> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  refuseIfTooLarge(file.size);
  return file.text();
}
