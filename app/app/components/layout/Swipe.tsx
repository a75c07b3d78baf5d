import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DISTANCE_TO_TURN = 60;

interface SwipeProps extends Pick<ViewProps, 'style'> {
  /** 1 for the next, -1 for the one before. */
  onTurn: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Turns on a sideways swipe, and leaves vertical scrolling alone. */
export function Swipe({ onTurn, style, children }: SwipeProps) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && Math.abs(translationX) >= DISTANCE_TO_TURN) onTurn(translationX < 0 ? 1 : -1);
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y" userSelect="auto">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
