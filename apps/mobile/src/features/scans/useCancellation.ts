import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns the signal for a new request. It is aborted by `cancelRequest` and on unmount. */
  createSignal: () => AbortSignal;
  cancelRequest: () => void;
}

export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancelRequest: () => controllerRef.current?.abort(),
  };
}
