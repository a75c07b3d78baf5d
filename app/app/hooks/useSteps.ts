import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** A form's current step, from 0. Each step starts at the top of the page, which `scrollRef` must be given to. */
export function useSteps(first = 0) {
  const [step, setStep] = useState(first);
  const scrollRef = useRef<ScrollView>(null);
  const goTo = (next: number) => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setStep(next);
  };
  return { step, goTo, scrollRef };
}
