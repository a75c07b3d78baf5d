import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Eye, EyeOff } from 'react-native-feather';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './Fields';

export function PasswordField<Values extends FieldValues, Output>(
  props: Parameters<typeof TextField<Values, Output>>[0],
) {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          label={isShown ? 'Hide what I typed' : 'Show what I typed'}
          icon={isShown ? EyeOff : Eye}
          onPress={() => setShown(!isShown)}
          className="rounded-field bg-tint"
        />
      }
      {...props}
    />
  );
}
