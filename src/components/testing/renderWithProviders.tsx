import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createMemoryStorage } from '../../database/testing/createMemoryStorage';
import { consoleLogger } from '../../services/device/logger';
import type { Services } from '../../services/services';
import { useDeviceStore } from '../../state/deviceStore';
import { registerServices } from '../../state/serviceRegistry';
import { OverlayProvider } from '../sheets/OverlayProvider';

/** Renders `element` on 2027-01-11 with the services that the component kit uses, plus `services`. */
export function renderWithProviders(element: ReactElement, services: Partial<Services> = {}) {
  registerServices({
    haptics: { play: () => undefined },
    logger: consoleLogger,
    storage: createMemoryStorage(),
    ...services,
  } as Services);
  useDeviceStore.setState({ today: '2027-01-11' });

  return render(element, { wrapper: OverlayProvider });
}
