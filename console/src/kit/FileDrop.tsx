import clsx from 'clsx';
import { cloudUploadOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { IconCircle } from './IconCircle';

export const PDF_TYPES = '.pdf,application/pdf';
export const SPREADSHEET_TYPES = '.csv,.tsv,.txt,.xlsx';

interface FileDropProps {
  label: string;
  hint: string;
  accept: string;
  multiple?: boolean;
  onFiles: (files: [File, ...File[]]) => void;
}

/** The browser's own file input, stretched over the box, takes the clicks, the keys and the drops. */
export function FileDrop({ label, hint, accept, multiple, onFiles }: FileDropProps): ReactElement {
  const [dragging, setDragging] = useState(false);
  return (
    <div
      className={clsx(
        'relative flex flex-col items-center gap-1 rounded-xl border-2 border-dashed px-4 py-5 text-center transition',
        'outline-2 outline-offset-2 outline-brand-text hover:border-brand-text has-[:focus-visible]:outline',
        dragging ? 'border-brand-text bg-brand-tint' : 'border-brand-text/40 bg-brand-tint/40',
      )}
    >
      <IconCircle icon={cloudUploadOutline} className="mb-1" />
      <span className="max-w-full font-semibold text-brand-text">{label}</span>
      <span className="text-caption text-secondary">{hint}</span>
      <input
        type="file"
        aria-label={label}
        title=""
        accept={accept}
        multiple={multiple}
        className="absolute inset-0 size-full cursor-pointer opacity-0 file:cursor-pointer"
        onDragEnter={() => setDragging(true)}
        onDragLeave={() => setDragging(false)}
        onDrop={() => setDragging(false)}
        onChange={({ target }) => {
          const [first, ...others] = target.files ?? [];
          if (first) onFiles([first, ...others]);
          // Otherwise the same file, mended and chosen again, would not count as a change.
          target.value = '';
        }}
      />
    </div>
  );
}
