import { type ReactNode, useMemo, useRef } from 'react';
import { useStore } from 'react-redux';

import { type SignInGate, SignInGateContext, type SignInReason } from '../hooks/useSignInGate';
import { hasRecentSignIn } from '../services/firebase/auth';
import type { RootState } from '../store/createStore';

import { navigationRef } from './navigationRef';

export function SignInGateProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore<RootState>();
  const pendingActionRef = useRef<() => void>(undefined);

  const gate = useMemo((): SignInGate => {
    function runOrPrompt(isAllowed: boolean, reason: SignInReason, action?: () => void): void {
      if (isAllowed) return action?.();
      pendingActionRef.current = action;
      navigationRef.navigate('SignIn', { reason });
    }
    return {
      requireMember: (reason, action) =>
        runOrPrompt(store.getState().preferences.memberId !== null, reason, action),
      requireRecentSignIn: (action) => runOrPrompt(hasRecentSignIn(), 'confirm', action),
      takePendingAction() {
        const action = pendingActionRef.current;
        pendingActionRef.current = undefined;
        return action;
      },
    };
  }, [store]);

  return <SignInGateContext value={gate}>{children}</SignInGateContext>;
}
