import { type CheckResult, MAX_CHECK_ITEMS, type ProfileRecord, type SearchHit } from '@medq/core';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Chip, Wrap } from '@/app/components/buttons/Chip';
import { MedicineSearch } from '@/app/components/medicines/MedicineSearch';
import { nameFor } from '@/app/components/medicines/naming';

import { Text } from '@/app/components/text/Text';
import type { ExtraItems } from '@/data/check/use-check';
import { useKnowledge } from '@/data/knowledge';

interface CheckedItemsProps {
  record: ProfileRecord;
  extras: ExtraItems;
  onChange: (extras: ExtraItems) => void;
  result: CheckResult;
}

/** What is being checked: the record's medicines, and items that are only being tried against them. */
export function CheckedItems({ record, extras, onChange, result }: CheckedItemsProps) {
  const { resolver } = useKnowledge();
  const [query, setQuery] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const recorded = result.items.slice(0, result.items.length - extras.length).map(({ name }) => name);

  function add(typed: string, hit?: SearchHit) {
    const name = hit ? `${nameFor(resolver, hit)} ${hit.strength ?? ''}`.trim() : typed;
    const isFull = result.items.length >= MAX_CHECK_ITEMS;
    const isThere = result.items.some((item) => item.name.toLowerCase() === name.toLowerCase());
    setRefusal(
      isFull
        ? `At most ${MAX_CHECK_ITEMS} items can be checked at once.`
        : isThere
          ? `${name} is already in this check.`
          : undefined,
    );
    if (!isFull && !isThere) onChange([...extras, { name }]);
    setQuery('');
    Keyboard.dismiss();
  }

  return (
    <View className="gap-item">
      <MedicineSearch
        label="Add an item to check"
        query={query}
        onQueryChange={setQuery}
        person={record}
        onPick={add}
        error={refusal}
      />
      {recorded.length > 0 && (
        <Text variant="caption" tone="muted">
          <Text variant="label">From the record: </Text>
          {recorded.join(', ')}
        </Text>
      )}
      {extras.length > 0 && (
        <Wrap>
          {extras.map((item) => (
            <Chip
              key={item.name}
              label={item.name}
              action="remove"
              onPress={() => onChange(extras.filter((other) => other !== item))}
            />
          ))}
          <Text variant="caption" tone="muted">
            Not saved to the record
          </Text>
        </Wrap>
      )}
    </View>
  );
}
