import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

/** A dialog that must show whatever else is open. */
export const TopLayer = createContext<ReactNode>(null);

const useSlots = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * iOS presents a second modal only from inside the first. So the app and each modal hold a slot,
 * and the newest one draws the top layer.
 */
export function TopLayerSlot(): ReactNode {
  const layer = use(TopLayer);
  const id = useId();
  const newest = useSlots(({ ids }) => ids.at(-1) === id);
  const offered = layer !== null;

  useEffect(() => {
    if (!offered) return;
    useSlots.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useSlots.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, offered]);

  return newest && <TopLayer value={null}>{layer}</TopLayer>;
}
