import { ActivityIndicator, View } from 'react-native';
import { Wordmark } from '@/app/components/text/Wordmark';
import { useColors } from '@/style/theme';

export function Launch() {
  return (
    <View className="flex-1 items-center justify-center gap-section bg-page">
      <Wordmark large />
      <ActivityIndicator aria-label="Starting" size="large" color={useColors().accent} />
    </View>
  );
}
