import { useRef } from 'react';
import { newId } from '@/data/outbox/kind';

/**
 * A retry keeps its id, so that it is saved once. Edited content gets a new id, since the server answers a known one
 * with what it saved the first time.
 */
export function useWriteId() {
  const last = useRef<{ content: string; id: string }>(undefined);
  return (values: unknown) => {
    const content = JSON.stringify(values);
    if (last.current?.content !== content) last.current = { content, id: newId() };
    return last.current.id;
  };
}
