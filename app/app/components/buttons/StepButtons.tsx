import { View } from 'react-native';
import { Button } from './Button';

interface StepButtonsProps {
  nextLabel: string;
  onNext: () => void;
  /** Left out on the first step. */
  onBack?: () => void;
  busy?: boolean;
}

export function StepButtons({ nextLabel, onNext, onBack, busy }: StepButtonsProps) {
  return (
    <View className="flex-row gap-item">
      {onBack && <Button label="Back" variant="secondary" onPress={onBack} className="flex-1" />}
      <Button label={nextLabel} onPress={onNext} busy={busy} className="flex-1" />
    </View>
  );
}
