import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { useLayout } from './useLayout';

/** A tablet in split view refuses, and simply stays as it is. */
const ignore = (): void => undefined;

/** Turns the screen, even with the phone's rotation lock on. It turns freely again on leaving. */
export function useRotation(): (() => void) | null {
  const { landscape } = useLayout();
  useEffect(() => () => void unlockAsync().catch(ignore), []);
  return () =>
    void lockAsync(landscape ? OrientationLock.PORTRAIT_UP : OrientationLock.LANDSCAPE).catch(
      ignore,
    );
}
