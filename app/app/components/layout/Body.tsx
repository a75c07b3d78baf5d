import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface BodyProps {
  children: ReactNode;
  /** Pinned under the scrolling content, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The scrolling part of a screen, with gutters and a gap between its children. */
export function Body({ children, footer, scrollRef }: BodyProps) {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: isAboveTabBar ? 0 : bottom }}>
      <ScrollView
        ref={scrollRef}
        role="region"
        aria-label="Page content"
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow gap-section px-gutter pb-section pt-item">{children}</View>
      </ScrollView>
      {footer ? <View className="gap-item px-gutter py-item">{footer}</View> : null}
    </View>
  );
}
