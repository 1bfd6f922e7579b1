import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../src/App';
import { createDevServices } from './app/createDevServices';
import { exposeDevControls } from './app/devControls';
import { DevOverlay } from './panel/DevOverlay';

const services = createDevServices();
exposeDevControls(services);

function DevRoot(): ReactElement {
  return (
    <>
      <App services={services} />
      <DevOverlay />
    </>
  );
}

registerRootComponent(DevRoot);
