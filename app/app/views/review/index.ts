import type { Area } from '@/types/area';
import { WatchLicense } from './license';
import { Queue } from './Queue';
import { Review } from './Review';

declare module '@/types/navigation' {
  interface Routes {
    Review: { id: string };
  }
}

export const reviewArea: Area = { tabs: { Queue }, screens: { Review }, Background: WatchLicense };
