import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColors } from '@/style/theme';
import { fieldBox, Labeled, type LabelProps } from './Labeled';

export interface InputProps extends LabelProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  /** Beside the box: a unit or a button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input({ label, hint, error, value, onChange, trailing, ...props }: InputProps) {
  return (
    <Labeled label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-item">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          placeholderTextColor={useColors().muted}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          numberOfLines={props.multiline ? 6 : undefined}
          className={`min-w-0 flex-1 px-3 py-2.5 text-body text-ink ${fieldBox(error)} ${props.multiline ? 'h-40' : ''}`}
          {...props}
        />
        {trailing}
      </View>
    </Labeled>
  );
}
