import type { Session } from '@golf/domain/api';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';

interface SessionState {
  session: Session | null;
  /** The email of a session that the server ended, to explain why sign-in is needed. */
  expiredEmail: string | null;
}

interface SessionControls extends SessionState {
  startSession(session: Session): void;
  /** Returns to sign-in. The account's data and outbox stay on the phone. */
  endSession(reason: 'expired' | 'signedOut'): void;
}

const SessionContext = createContext<SessionControls | null>(null);

export function useSession(): SessionControls {
  const controls = use(SessionContext);
  if (!controls) throw new Error('useSession requires a SessionProvider ancestor');
  return controls;
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { sessionStorage } = useServices();
  const [state, setState] = useState<SessionState>(() => ({
    session: sessionStorage.readSession(),
    expiredEmail: null,
  }));
  const controls = useMemo<SessionControls>(
    () => ({
      ...state,
      startSession(session) {
        sessionStorage.writeSession(session);
        setState({ session, expiredEmail: null });
      },
      endSession(reason) {
        sessionStorage.writeSession(null);
        setState({
          session: null,
          expiredEmail: reason === 'expired' && state.session ? state.session.email : null,
        });
      },
    }),
    [state, sessionStorage],
  );
  return <SessionContext value={controls}>{children}</SessionContext>;
}
