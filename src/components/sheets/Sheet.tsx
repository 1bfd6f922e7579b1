import { Portal } from '@gorhom/portal';
import { type ReactElement, useEffect, useId, useState } from 'react';
import { Keyboard } from 'react-native';

import { useOverlay } from './overlayStore';
import { SHEET_ANIMATION_MS, type SheetContentProps, SheetPanel } from './SheetPanel';
import { useIsScreenFocused } from './useIsScreenFocused';

export interface SheetVisibilityProps {
  isOpen: boolean;
  onClose: () => void;
}

/**
 * A sheet that local state opens above the current screen or editor. It renders through a portal,
 * so `children` do not receive contexts that the screen provides. It hides while another route
 * covers its screen, and reopens afterwards.
 */
export function Sheet({
  isOpen: isRequested,
  ...panelProps
}: SheetContentProps & SheetVisibilityProps): ReactElement | null {
  const isOpen = useIsScreenFocused() && isRequested;
  const sheetId = useId();
  const isTopOverlay = useOverlay(isOpen);
  // `openCount` remounts the panel when it reopens during its closing animation.
  const [state, setState] = useState({ isOpen, isMounted: isOpen, openCount: 0 });
  if (state.isOpen !== isOpen) {
    setState({ isOpen, isMounted: true, openCount: state.openCount + Number(isOpen) });
  }

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const isClosing = state.isMounted && !isOpen;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(
      () => setState((current) => ({ ...current, isMounted: false })),
      SHEET_ANIMATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!state.isMounted) return null;
  return (
    <Portal>
      {/* The portal host renders all sheets as one array, so each needs its own key. */}
      <SheetPanel
        key={`${sheetId}-${state.openCount}`}
        {...panelProps}
        isOpen={isOpen}
        isActive={isTopOverlay}
      />
    </Portal>
  );
}
