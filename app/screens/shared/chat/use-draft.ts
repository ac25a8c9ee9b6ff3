import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../../store/hooks';
import { storedRecord } from '../../../store/records';
import { ignore } from '../../../sync/flow';

/** What is typed in a thread and not sent. It is still there after leaving the thread or closing the app. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const { device, folder } = useSession();
  const record = useMemo(
    () => storedRecord<string>(device.storage, `${folder.cache}/drafts/${threadId}`),
    [device, folder, threadId],
  );
  const [draft, setDraft] = useState<string | null>(null);
  useEffect(() => {
    record.read().then((saved) => setDraft((typed) => typed ?? saved), ignore);
  }, [record]);

  function type(text: string): void {
    setDraft(text);
    (text ? record.write(text) : record.clear()).catch(ignore);
  }
  return [draft ?? '', type];
}
