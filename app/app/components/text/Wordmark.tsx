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
        allowFontScaling={false}
        className={large ? '' : 'font-round leading-4'}
      >
        {'Medication\nQuestion'}
      </Text>
    </View>
  );
}
