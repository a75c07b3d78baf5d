import { View } from 'react-native';
import { Check } from 'react-native-feather';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export interface CheckboxProps {
  label: string;
  value: boolean | undefined;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, value = false, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-3 rounded-field"
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-field border-2 ${value ? 'border-accent bg-lime' : 'border-outline'}`}
      >
        {value && <Icon glyph={Check} color="coal" size={18} />}
      </View>
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
