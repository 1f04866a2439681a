import { useEffect } from 'react';

import { startUploadQueue } from '../../store/batches/uploadQueue';
import { useSessionStore } from '../../store/sessionStore';
import { useServices } from '../useServices';

/** Runs the upload queue while an account is signed in. */
export function useUploadQueue(): void {
  const services = useServices();
  const session = useSessionStore((state) => state.session);

  useEffect(() => (session ? startUploadQueue(services, session.accountId) : undefined), [services, session]);
}
