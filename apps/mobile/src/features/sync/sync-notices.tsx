import { formatCount } from '@expat/core';
import { router } from 'expo-router';
import { useClientState } from '@/data/client-context';
import { Notice } from '@/ui/notice';
import { blockMessage } from './sync-status';

/** Says so when sync needs the user, or when changes are waiting for a connection. */
export function SyncNotices() {
  const blocked = useClientState((state) => state.blocked);
  const failure = useClientState((state) => state.failure);
  const refusedCount = useClientState((state) => state.refusedCount);
  const waitingCount = useClientState((state) =>
    state.online === false && !state.blocked ? state.pendingCount : 0,
  );
  const signIn = { label: 'Sign in', onPress: () => router.push('/sign-in-again') };
  return (
    <>
      {blocked && (
        <Notice
          tone="warning"
          icon="alert"
          message={blockMessage(blocked)}
          action={blocked === 'signed-out' ? signIn : undefined}
        />
      )}
      {failure && <Notice tone="warning" icon="alert" message={`Couldn't sync. ${failure}`} />}
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          icon="alert"
          message={`${formatCount(refusedCount, 'change')} couldn't be synced.`}
          action={{ label: 'Review', onPress: () => router.push('/not-synced') }}
        />
      )}
      {waitingCount > 0 && (
        <Notice
          tone="muted"
          icon="offline"
          message={`Offline. ${formatCount(waitingCount, 'change')} will sync when you're back.`}
        />
      )}
    </>
  );
}
