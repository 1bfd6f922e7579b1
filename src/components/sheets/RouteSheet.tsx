import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useHasOverlay } from './overlayStore';
import { type SheetContentProps, SheetPanel } from './SheetPanel';

/** The root of a sheet route. `navigation.goBack()` closes it without the discard question. */
export function RouteSheet(props: SheetContentProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  const [isOpen, setIsOpen] = useState(true);

  useEffect(() => navigation.addListener('beforeRemove', () => setIsOpen(false)), [navigation]);

  function closeRoute(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SheetPanel
      {...props}
      isOpen={isOpen}
      isActive={isFocused && !hasOverlay}
      onClose={closeRoute}
    />
  );
}
