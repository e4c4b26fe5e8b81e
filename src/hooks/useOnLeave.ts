import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** A covered screen stays mounted, so a modal of its own would linger over the next one. */
export function useOnLeave(close: () => void): void {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', close), [navigation, close]);
}
