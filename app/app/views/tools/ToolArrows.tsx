import { View } from 'react-native';
import { ChevronLeft, ChevronRight } from 'react-native-feather';
import { IconButton } from '@/app/components/buttons/IconButton';
import { Text } from '@/app/components/text/Text';
import { PINNED_TEXT_LIMIT } from '@/style/tokens';
import { TOOLS } from './tools';

export function ToolArrows({ index, onTurn }: { index: number; onTurn: (step: 1 | -1) => void }) {
  return (
    <View className="flex-row items-center">
      <IconButton label="Previous tool" icon={ChevronLeft} onPress={() => onTurn(-1)} />
      <Text variant="label" tone="muted" aria-live="polite" maxFontSizeMultiplier={PINNED_TEXT_LIMIT}>
        {index + 1}/{TOOLS.length}
      </Text>
      <IconButton label="Next tool" icon={ChevronRight} onPress={() => onTurn(1)} />
    </View>
  );
}
