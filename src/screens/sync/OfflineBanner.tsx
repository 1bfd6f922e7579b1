import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { useDeviceStore } from '../../state/deviceStore';

type OfflineBannerProps = Pick<ComponentProps<typeof Banner>, 'message' | 'title' | 'tone'>;

/** Renders nothing while the device is online. */
export function OfflineBanner(props: OfflineBannerProps): ReactElement | null {
  const isOnline = useDeviceStore((state) => state.isOnline);

  return isOnline ? null : <Banner icon="cloud-offline-outline" {...props} />;
}
