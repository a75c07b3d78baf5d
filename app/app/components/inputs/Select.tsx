import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';
import { useColors } from '@/style/theme';
import { fontSizes, radii, spacing } from '@/style/tokens';
import type { ChoiceProps } from './Choices';
import { fieldBox, Labeled } from './Labeled';

export function Select<Value extends string>({ options, value, onChange, ...labels }: ChoiceProps<Value>) {
  const { ink, page } = useColors();
  const [fontSize] = fontSizes.body;
  return (
    <Labeled label={labels.label} hint={labels.hint} error={labels.error}>
      <View className={fieldBox(labels.error)}>
        <Picker<Value | ''>
          aria-label={labels.label}
          selectedValue={value ?? ''}
          onValueChange={(chosen) => chosen !== '' && onChange(chosen)}
          dropdownIconColor={ink}
          itemStyle={{ color: ink, fontSize }}
          style={{
            color: ink,
            backgroundColor: page,
            fontSize,
            minHeight: spacing.touch,
            paddingHorizontal: 8,
            borderRadius: radii.field,
          }}
        >
          {!options.some((option) => option.value === value) && <Picker.Item label="Choose…" value="" />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Labeled>
  );
}
