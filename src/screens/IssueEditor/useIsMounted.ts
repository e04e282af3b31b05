import { useEffect, useRef, type RefObject } from 'react';

/** Lets an asynchronous step skip its navigation once the editor has closed. */
export function useIsMounted(): RefObject<boolean> {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  return isMounted;
}
