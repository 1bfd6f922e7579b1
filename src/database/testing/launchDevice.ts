import type { RemoteDatabase } from '../../services/firebase/remoteDatabase';
import { TestDevice } from './TestDevice';

const launchedDevices: TestDevice[] = [];

/** Launches a device and downloads the server's data to it. */
export async function launchDevice(server: RemoteDatabase): Promise<TestDevice> {
  const device = new TestDevice(server);
  launchedDevices.push(device);
  await device.launch();
  await device.sync();
  return device;
}

/** Stops the retry timers of every launched device. Pass it to `afterEach`. */
export function killDevices(): void {
  for (const device of launchedDevices.splice(0)) device.kill();
}
