import { type CheckedItem, type CheckResult, listOf } from '@medq/core';
import { HelpCircle } from 'react-native-feather';
import { Notice } from '../feedback/Notice';

function gapOf({ name, status, coverage, suggestions }: CheckedItem): string[] {
  if (status === 'uncertain')
    return [`${name}: not checked. Did you mean ${listOf(suggestions.slice(0, 3), 'or')}?`];
  if (status === 'unknown') return [`${name}: not checked. We do not know this name.`];
  if (coverage === 'none') return [`${name}: we know the name, but have no interaction facts for it.`];
  return coverage === 'label' ? [`${name}: checked only against the wording of labels.`] : [];
}

/** One line for each medicine, allergy or condition that the check could not fully cover. */
const gapsOf = ({ items, unchecked }: Pick<CheckResult, 'items' | 'unchecked'>): string[] => [
  ...items.flatMap(gapOf),
  ...unchecked.allergies.map((name) => `Allergy to ${name}: not checked. We do not know this substance.`),
  ...unchecked.conditions.map((name) => `${name}: not checked. We do not know this condition.`),
];

/** Draws nothing when everything was fully checked. */
export function NotCheckedNotice({ result }: { result: Pick<CheckResult, 'items' | 'unchecked'> }) {
  const gaps = gapsOf(result);
  return (
    gaps.length > 0 && (
      <Notice tone="moderate" icon={HelpCircle} title="Not fully checked" message={gaps.join('\n')} />
    )
  );
}
