import { useLayout } from '../../hooks/useLayout';

/** Below this, a header that also holds the actions has no room for decoration. */
const ROOMY_FROM = 740;

interface Chrome {
  wide: boolean;
  /** A phone on its side has no height to spare for a footer. */
  actionsInHeader: boolean;
  tight: boolean;
}

export function useChrome(): Chrome {
  const { width, wide, landscape, narrow } = useLayout();
  const actionsInHeader = landscape && !wide;
  return { wide, actionsInHeader, tight: actionsInHeader ? width < ROOMY_FROM : narrow };
}
