export const NO_PEER_DATA = 'Not enough peer data yet.';

/** "1st", "12th", "23rd". */
export function ordinal(value: number): string {
  const teen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(teen ? undefined : ['th', 'st', 'nd', 'rd'][value % 10]) ?? 'th'}`;
}
