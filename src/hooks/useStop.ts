import { useEffect, useRef } from 'react';

/** A signal for long work, fired by `stop` or by leaving the screen. */
export function useStop() {
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);
  return {
    newSignal: () => (controller.current = new AbortController()).signal,
    stop: () => controller.current?.abort(),
  };
}
