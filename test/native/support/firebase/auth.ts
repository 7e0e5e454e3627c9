// Stands in for src/services/firebase/auth.ts. A token is the id of the member whom it signs in.
let currentMemberId: string | null = null;

export function setStoredAuthSession(memberId: string | null) {
  currentMemberId = memberId;
}

export async function startAuthSession({ token }) {
  currentMemberId = token;
  return token;
}

export async function endAuthSession() {
  currentMemberId = null;
}

export function watchAuthSession(onChange) {
  queueMicrotask(() => onChange(currentMemberId));
  return () => undefined;
}

export function hasRecentSignIn() {
  return currentMemberId !== null;
}
