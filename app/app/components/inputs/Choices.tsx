import { View } from 'react-native';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { Labeled, type LabelProps } from './Labeled';

export interface Option<Value> {
  value: Value;
  label: string;
}

export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export interface ChoiceProps<Value> extends LabelProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** The buttons alone, for where the label is plain from what stands beside them. */
export function ChoiceButtons<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`max-w-full grow items-center justify-center rounded-search border px-3 py-2 ${chosen ? 'border-accent bg-lime' : 'border-outline'}`}
          >
            <Text variant={chosen ? 'strong' : 'body'} tone={chosen ? 'coal' : 'ink'} className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One of a few. For a long list, use `Select`. */
export function Choices<Value>(props: ChoiceProps<Value>) {
  return (
    <Labeled label={props.label} hint={props.hint} error={props.error}>
      <ChoiceButtons {...props} />
    </Labeled>
  );
}
