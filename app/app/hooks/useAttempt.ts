import { useState } from 'react';
import { type ApiError, apiErrorOf } from '@/data/api-error';

/** Runs something that can fail, and holds why it did. */
export function useAttempt() {
  const [state, setState] = useState<{ isBusy: boolean; error?: ApiError }>({ isBusy: false });
  async function attempt(work: () => Promise<unknown>) {
    setState({ isBusy: true });
    try {
      await work();
      setState({ isBusy: false });
    } catch (error) {
      setState({ isBusy: false, error: apiErrorOf(error) });
    }
  }
  return { ...state, attempt };
}
