import { createContext, useContext } from 'react';

export const SIGN_IN_REASONS = ['general', 'save', 'journey', 'post', 'apply', 'book', 'confirm'] as const;
export type SignInReason = (typeof SIGN_IN_REASONS)[number];

export interface SignInGate {
  /** Runs `action` now for a member. A guest is prompted, and it runs once they have signed in. */
  requireMember(reason: SignInReason, action?: () => void): void;
  /** Runs `action` once the member has signed in within the last few minutes. */
  requireRecentSignIn(action: () => void): void;
  /** Removes and returns the waiting action. The sign-in screen calls it when it closes. */
  takePendingAction(): (() => void) | undefined;
}

export const SignInGateContext = createContext<SignInGate | null>(null);

export function useSignInGate(): SignInGate {
  const gate = useContext(SignInGateContext);
  if (!gate) throw new Error('useSignInGate needs a SignInGateProvider');
  return gate;
}
