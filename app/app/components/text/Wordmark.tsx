import { View } from 'react-native';
import { Logo } from '@/assets/Logo';
import { Text } from './Text';

export function Wordmark({ large }: { large?: boolean }) {
  return (
    <View
      accessible
      role="img"
      aria-label="Medication Question"
      className="flex-row items-center gap-item self-center"
    >
      <Logo width={large ? 84 : 48} />
      <Text
        variant={large ? 'subtitle' : 'caption'}
        maxFontSizeMultiplier={1}
        style={large ? undefined : { lineHeight: 16 }}
        className={large ? '' : 'font-round'}
      >
        {'Medication\nQuestion'}
      </Text>
    </View>
  );
}
