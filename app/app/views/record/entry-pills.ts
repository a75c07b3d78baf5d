import type { Finding } from '@medq/core';
import { HelpCircle, UploadCloud } from 'react-native-feather';
import { pillOf } from '@/app/components/findings/severity';
import type { PillProps } from '@/app/components/text/Pill';

export const PENDING: PillProps = { label: 'Pending', icon: UploadCloud };
export const NOT_CHECKED: PillProps = { label: 'Not checked', tone: 'moderate', icon: HelpCircle };

/** The first of findings that are in reading order is the worst. Everyday notes on food stay off the list. */
export function worstPill(findings: readonly Finding[]): PillProps | undefined {
  const serious = findings.find(({ kind, severity }) => kind === 'allergy' || severity === 'major');
  const worst = serious ?? findings.find(({ kind }) => kind !== 'food');
  return worst && pillOf(worst);
}

export const pillsFrom = (...pills: (PillProps | false | undefined)[]) => pills.filter((pill) => !!pill);
