import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open local sheets and dialogs, bottom first. */
const useOverlayStore = create<{ overlayIds: string[] }>(() => ({ overlayIds: [] }));

/** Registers an overlay while `isOpen`. Returns whether it is the topmost one. */
export function useOverlay(isOpen: boolean): boolean {
  const overlayId = useId();

  useEffect(() => {
    if (!isOpen) return;
    useOverlayStore.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [isOpen, overlayId]);

  return useOverlayStore(({ overlayIds }) => overlayIds.at(-1) === overlayId);
}

export function useHasOverlay(): boolean {
  return useOverlayStore(({ overlayIds }) => overlayIds.length > 0);
}
