import { checkUsageCallable } from '../../../src/domain/usage/usageCounter';
import { createCallable, type Callable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { checkUsage } from './meterUsage';

export function createUsageFunctions(services: CoreServices): { usage: Callable } {
  return {
    usage: createCallable(checkUsageCallable, services, async ({ input, user }) => {
      await checkUsage(services, user, input.feature);
      return null;
    }),
  };
}
