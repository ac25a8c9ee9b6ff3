import { copyOutline } from 'ionicons/icons';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { toast } from './Toasts';

const LETTERS_PER_LINE = 34;

export function Copyable({
  label,
  hint,
  text,
}: {
  label: string;
  hint?: ReactNode;
  text: string;
}): ReactElement {
  const input = useRef<HTMLTextAreaElement>(null);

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
        <div className="flex items-start gap-2">
          <textarea
            ref={input}
            readOnly
            rows={Math.ceil(text.length / LETTERS_PER_LINE)}
            value={text}
            className="input resize-none break-all border-divider py-[11px] font-mono"
            {...aria}
          />
          <Button label="Copy" icon={copyOutline} onClick={() => void copy()} />
        </div>
      )}
    </FieldFrame>
  );
}
