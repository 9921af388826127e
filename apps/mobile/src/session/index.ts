export {
  SessionContext,
  useAccount,
  useApi,
  useIsSignedIn,
  useProfile,
  useSession,
  useSessionState,
} from './hooks';
export { type Account, Session } from './Session';
export { PROFILE_QUERY_KEY, useProfileRefresh } from './useProfileRefresh';
export { useTokenRevocation } from './useTokenRevocation';
