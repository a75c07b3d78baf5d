import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

export type Reveal = (name: string) => (event: LayoutChangeEvent) => void;

/**
 * Scrolls to a child of a screen's body when it first appears: `onLayout={reveal(id)}`. Later changes of layout, such
 * as a card being opened, leave the reader where they are.
 */
export function useReveal() {
  const scrollRef = useRef<ScrollView>(null);
  const revealed = useRef(new Set<string>());
  const reveal: Reveal = (name) => (event) => {
    if (revealed.current.has(name)) return;
    revealed.current.add(name);
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  };
  return { scrollRef, reveal };
}
