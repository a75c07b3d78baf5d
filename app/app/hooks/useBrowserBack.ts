import { useEffect, useEffectEvent } from 'react';
import { addBackStep } from '@/data/device/browser-back';

/** Has the browser's Back button call `goBack`, until something that opened later takes its place. */
export function useBrowserBack(goBack: () => void, isEnabled = true) {
  const onBack = useEffectEvent(goBack);
  useEffect(() => (isEnabled ? addBackStep(() => onBack()) : undefined), [isEnabled]);
}
