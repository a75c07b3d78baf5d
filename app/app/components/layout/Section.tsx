import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="gap-item">
      <View className="flex-row items-center justify-between gap-item">
        <Text variant="section" heading={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
