import { useDeferredValue } from 'react';

/** True in a component's first render. React then repeats the render at low priority with false. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
