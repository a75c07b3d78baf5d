import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
}

export const fieldBox = (error?: string) =>
  `min-h-touch rounded-field bg-page ${error ? 'border-2 border-major' : 'border border-outline'}`;

/** A control with its label above, and its error or hint below. */
export function Labeled({ label, hint, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text variant="strong">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="label" tone="major">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
