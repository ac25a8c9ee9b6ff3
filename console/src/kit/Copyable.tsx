import { copyOutline } from 'ionicons/icons';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { toast } from './Toasts';

export function Copyable({
  label,
  hint,
  text,
}: {
  label: string;
  hint?: ReactNode;
  text: string;
}): ReactElement {
  const input = useRef<HTMLInputElement>(null);

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      toast('Copied');
    } catch {
      // A browser may refuse a page the clipboard.
      input.current?.select();
      toast('Selected. Now copy it with your keyboard.');
    }
  }

  return (
    <FieldFrame label={label} hint={hint}>
      {(aria) => (
        <div className="flex gap-2">
          <input ref={input} readOnly value={text} className="input border-divider font-mono" {...aria} />
          <Button label="Copy" icon={copyOutline} onClick={() => void copy()} />
        </div>
      )}
    </FieldFrame>
  );
}
