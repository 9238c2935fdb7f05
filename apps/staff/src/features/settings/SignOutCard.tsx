import { SignOutButton } from '@/src/features/accounts/SignOutButton';
import { useSyncState } from '@/src/features/sync/hooks';

export function SignOutCard() {
  return <SignOutButton unsent={useSyncState().pendingCount} />;
}
