import { useState } from 'react';
import { showError, showToast } from './toasts';

export interface RequestState {
  isPending: boolean;
  /** Shows `successText` or the error as a toast. Resolves to true on success. */
  trackRequest(
    request: Promise<unknown>,
    successText: string,
  ): Promise<boolean>;
}

export function useRequest(): RequestState {
  const [isPending, setIsPending] = useState(false);
  return {
    isPending,
    async trackRequest(request, successText) {
      setIsPending(true);
      try {
        await request;
        showToast({ tone: 'success', text: successText });
        return true;
      } catch (error) {
        showError(error);
        return false;
      } finally {
        setIsPending(false);
      }
    },
  };
}
