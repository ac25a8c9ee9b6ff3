import { useCallback } from 'react';
import { choicesOf, preferencesWrite } from '../outbox/account-writes';
import { useAccount, useSession } from '../store/hooks';
import { useQueued, useWrite } from './hooks';

export function usePushEnabled(): [boolean, (pushEnabled: boolean) => Promise<void>] {
  const { device } = useSession();
  const write = useWrite(preferencesWrite);
  const choices = choicesOf(useAccount().user, useQueued(preferencesWrite));
  const choose = useCallback(
    (pushEnabled: boolean) => write({ id: device.newId(), pushEnabled }),
    [device, write],
  );
  return [choices.pushEnabled, choose];
}
