import { create } from 'zustand';

export interface Session {
  token: string;
  accountId: string;
}

interface SessionState {
  session: Session | null;
  /** True when the session came from a sign-in, and false when it was restored at launch. */
  isFreshSignIn: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, isFreshSignIn: false }));

/** For code that only runs while an account is signed in. */
export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new Error('No account is signed in');
  return session;
}
