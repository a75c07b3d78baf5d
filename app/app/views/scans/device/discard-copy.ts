import { File } from 'expo-file-system';

/** The picker and the resizer each leave a copy of the photo in the app's cache. */
export const discardCopy = (uri: string): void => new File(uri).delete();
