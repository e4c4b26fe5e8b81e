import type { ReactElement } from 'react';
import { useStanding } from '../../hooks/usePerformance';
import { BankCounts } from '../performance/BankCounts';

/** Takes the room that the Resume card leaves in Home's first column. */
export function BankGlance(): ReactElement | null {
  const standing = useStanding();
  return standing && <BankCounts counts={standing.counts} />;
}
