import type { Area } from '@/types/area';
import { Ask } from './ask/Ask';
import { FollowUp } from './ask/FollowUp';
import { KeepCurrent } from './KeepCurrent';
import { Questions } from './list/Questions';
import { RecentQuestions } from './list/RecentQuestions';
import { ThreadScreen } from './thread/ThreadScreen';

declare module '@/types/navigation' {
  interface Routes {
    FollowUp: { questionId: string; profileId: string; reply: string };
  }
}

export const questionsArea: Area = {
  screens: { Ask, FollowUp, Thread: ThreadScreen },
  tabs: { Questions },
  HomeSection: RecentQuestions,
  Background: KeepCurrent,
};
