import { yupResolver } from '@hookform/resolvers/yup';
import type { RowError } from '@shiftlark/core/http';
import { LIMITS } from '@shiftlark/core/limits';
import { FILES_PER_BATCH, payRunSchema } from '@shiftlark/core/pay/schemas';
import type { BatchResult } from '@shiftlark/core/pay/types';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { mixed } from 'yup';
import { refusalOf } from '../../api/errors';
import { previewBatch, type Batch } from '../../api/pay-documents';
import { countOf } from '../../format';
import { FileDrop, PDF_TYPES, SPREADSHEET_TYPES } from '../../kit/FileDrop';
import { FormDrawer } from '../../kit/FormDrawer';
import { Notice } from '../../kit/Notice';
import { Section } from '../../kit/Section';
import { WrongRows } from '../../kit/WrongRows';
import { BatchPreview } from './BatchPreview';
import { checkSizes, chosenFile } from './files';
import { blankRun, RunFields } from './RunFields';

const formSchema = payRunSchema.shape({
  sheet: chosenFile('Choose the sheet of amounts.', LIMITS.importBytes),
  files: mixed<File[]>()
    .required('Choose the PDFs.')
    .test({
      name: 'files',
      skipAbsent: true,
      message: `Choose at most ${FILES_PER_BATCH} PDFs at a time.`,
      test: (files, context) =>
        files.length <= FILES_PER_BATCH && checkSizes(files, LIMITS.pdfBytes, context),
    }),
});

export function BatchDrawer({ currency, onClose }: { currency: string; onClose: () => void }): ReactElement {
  const form = useForm<Batch>({ resolver: yupResolver(formSchema), defaultValues: blankRun(currency) });
  const sheet = useController({ control: form.control, name: 'sheet' });
  const pdfs = useController({ control: form.control, name: 'files' });
  const [wrongRows, setWrongRows] = useState<RowError[]>();
  const [preview, setPreview] = useState<{ batch: Batch; result: BatchResult }>();
  const chosen: Partial<Batch> = { sheet: sheet.field.value, files: pdfs.field.value };

  async function check(batch: Batch): Promise<void> {
    setWrongRows(undefined);
    try {
      setPreview({ batch, result: await previewBatch(batch) });
    } catch (error) {
      const rows = refusalOf(error)?.rows;
      if (!rows) throw error;
      setWrongRows(rows);
    }
  }

  if (preview) return <BatchPreview {...preview} onBack={() => setPreview(undefined)} onClose={onClose} />;
  return (
    <FormProvider {...form}>
      <FormDrawer
        wide
        title="Upload a pay run"
        subtitle="You see who gets which PDF before anything is issued."
        form={form}
        submitLabel="Preview"
        onSubmit={check}
        onClose={onClose}
      >
        <div className="grid gap-x-6 gap-y-7 *:min-w-0 md:grid-cols-2">
          <RunFields />
          <Section title="PDFs">
            <p className="text-secondary">
              One for each person, with their payroll ID in its name, such as “payslip 00101.pdf”.
            </p>
            <FileDrop
              multiple
              label={chosen.files ? `${countOf(chosen.files.length, 'PDF')} chosen` : 'Choose the PDFs'}
              hint={chosen.files ? 'Choose or drop others to replace them' : 'Or drop them all here'}
              accept={PDF_TYPES}
              onFiles={pdfs.field.onChange}
            />
            {pdfs.fieldState.error && <Notice tone="bad">{pdfs.fieldState.error.message}</Notice>}
          </Section>
          <Section title="Amounts">
            <p className="text-secondary">
              A CSV or Excel sheet with a row for each person, and the columns Payroll ID, Gross and Net.
            </p>
            <FileDrop
              label={chosen.sheet?.name ?? 'Choose the sheet'}
              hint={chosen.sheet ? 'Choose or drop another to replace it' : 'Or drop it here'}
              accept={SPREADSHEET_TYPES}
              onFiles={([file]) => {
                setWrongRows(undefined);
                sheet.field.onChange(file);
              }}
            />
            {sheet.fieldState.error && <Notice tone="bad">{sheet.fieldState.error.message}</Notice>}
          </Section>
        </div>
        {wrongRows && <WrongRows rows={wrongRows} plain />}
      </FormDrawer>
    </FormProvider>
  );
}
