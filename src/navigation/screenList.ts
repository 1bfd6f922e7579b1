import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from '../screens/routes';

export type ScreenList = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
