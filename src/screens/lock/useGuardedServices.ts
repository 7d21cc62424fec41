import { useEffect, useMemo, useRef } from 'react';

import { useServices } from '../../hooks/useServices';
import type { ConfirmationRequest, Services } from '../../services/Services';

/**
 * A system dialog appears above the lock screen. While the journal is covered, the returned
 * services therefore defer a new confirmation and ignore the answer to an open one.
 */
export function useGuardedServices(isCovered: boolean): Services {
  const services = useServices();
  /** Resolves when the cover is removed. Null while there is no cover. */
  const uncoveredPromiseRef = useRef<Promise<void> | null>(null);

  useEffect(() => {
    if (!isCovered) return undefined;
    let resolveUncovered: () => void;
    uncoveredPromiseRef.current = new Promise((resolve) => {
      resolveUncovered = resolve;
    });
    return () => {
      uncoveredPromiseRef.current = null;
      resolveUncovered();
    };
  }, [isCovered]);

  return useMemo(() => {
    async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
      await uncoveredPromiseRef.current;
      const isConfirmed = await services.requestConfirmation(request);
      return isConfirmed && uncoveredPromiseRef.current === null;
    }

    return { ...services, requestConfirmation };
  }, [services]);
}
