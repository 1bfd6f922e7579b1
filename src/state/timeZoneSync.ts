import { updatePreferences } from './dataActions';
import { useDataStore } from './dataStore';
import { useDeviceStore } from './deviceStore';
import { getServices } from './serviceRegistry';

function storeDeviceTimeZone(): void {
  const { user } = useDataStore.getState();
  const { timeZone } = useDeviceStore.getState();
  if (!user || user.isTimeZoneFixed || user.timeZone === timeZone) return;
  updatePreferences(timeZone, { timeZone }).catch(getServices().logger.logError);
}

/**
 * Tells the server the device's zone, from which it derives the usage month. A pulled change does
 * not trigger this, or two devices in different zones would overwrite each other for ever.
 */
export function startTimeZoneSync(): () => void {
  storeDeviceTimeZone();
  return useDeviceStore.subscribe(({ timeZone }, previous) => {
    if (timeZone !== previous.timeZone) storeDeviceTimeZone();
  });
}
