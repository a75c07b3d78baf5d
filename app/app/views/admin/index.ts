import type { CollaborationEntry } from '@medq/core';
import type { Area } from '@/types/area';
import { AccessLog } from './AccessLog';
import { Admin } from './Admin';
import { Entries } from './Entries';
import { EntryEditor } from './EntryEditor';
import { Requests } from './Requests';

declare module '@/types/navigation' {
  interface Routes {
    Entries: undefined;
    EntryEditor: { entry?: CollaborationEntry };
    Requests: undefined;
    AccessLog: undefined;
  }
}

export const adminArea: Area = { tabs: { Admin }, screens: { Entries, EntryEditor, Requests, AccessLog } };
