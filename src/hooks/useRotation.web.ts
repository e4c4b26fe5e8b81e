/** A browser lets only a full-screen page turn the screen. */
export function useRotation(): (() => void) | null {
  return null;
}
