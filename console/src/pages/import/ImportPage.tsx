import { IMPORT_KINDS, type ImportKind, type ImportResult } from '@shiftlark/core/imports/types';
import { LIMITS } from '@shiftlark/core/limits';
import { useState, type ReactElement } from 'react';
import type { ImportDraft } from '../../api/imports';
import { countOf, formatMegabytes, formatNumber } from '../../format';
import { useUrlChoice } from '../../hooks/use-url-state';
import { LinkButton } from '../../kit/Button';
import { FileDrop, SPREADSHEET_TYPES } from '../../kit/FileDrop';
import { Notice } from '../../kit/Notice';
import { Page } from '../../kit/Page';
import { Pills } from '../../kit/Pills';
import { ColumnGuide } from './ColumnGuide';
import { ImportCheck } from './ImportCheck';
import { KINDS } from './words';

const FILE_HINT = `CSV or Excel (.xlsx), up to ${formatMegabytes(LIMITS.importBytes)} and ${countOf(LIMITS.importRows, 'row')}`;

function ImportSteps({ kind }: { kind: ImportKind }): ReactElement {
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [imported, setImported] = useState<ImportResult | null>(null);
  const { one, page, pageLabel } = KINDS[kind];
  return (
    <>
      {imported && !draft && (
        <Notice tone="good" action={<LinkButton to={page} label={pageLabel} size="small" />}>
          <strong>Imported.</strong> {countOf(imported.created, one, kind)} added and{' '}
          {formatNumber(imported.updated)} changed.
          {kind === 'people' && ' No one is e-mailed until you invite them.'}
        </Notice>
      )}
      <div className="card">
        <FileDrop
          label={draft ? draft.file.name : `Choose a file of ${kind}, or drop it here`}
          hint={draft ? 'Choose it again once you have changed it, or choose another.' : FILE_HINT}
          accept={SPREADSHEET_TYPES}
          onFiles={([file]) => setDraft({ kind, file, chosenAt: performance.now() })}
        />
      </div>
      {draft ? (
        <ImportCheck
          key={draft.chosenAt}
          draft={draft}
          onChange={setDraft}
          onImported={(result) => {
            setImported(result);
            setDraft(null);
          }}
        />
      ) : (
        <ColumnGuide kind={kind} />
      )}
    </>
  );
}

export function ImportPage(): ReactElement {
  const [kind, setKind] = useUrlChoice('kind', IMPORT_KINDS);
  return (
    <Page
      title="Import"
      subtitle="People and sites first, then shifts. Importing the same file twice changes nothing."
    >
      <Pills
        label="What to import"
        options={IMPORT_KINDS.map((value) => ({ value, label: KINDS[value].label }))}
        value={kind}
        onChange={setKind}
      />
      <ImportSteps key={kind} kind={kind} />
    </Page>
  );
}
