import { yupResolver } from '@hookform/resolvers/yup';
import { LIMITS } from '@shiftlark/core/limits';
import { payDocumentSchema } from '@shiftlark/core/pay/schemas';
import { documentTextOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';
import { string } from 'yup';
import { useIssueDocument } from '../../api/pay-documents';
import { usePeople } from '../../api/people';
import { EmptyState } from '../../kit/EmptyState';
import { FieldRow } from '../../kit/FieldFrame';
import { TextField } from '../../kit/Fields';
import { FileDrop, PDF_TYPES } from '../../kit/FileDrop';
import { FormDrawer } from '../../kit/FormDrawer';
import { PersonLines } from '../../kit/Lines';
import { Notice } from '../../kit/Notice';
import { PersonField } from '../../kit/PersonField';
import { toast } from '../../kit/Toasts';
import { chosenFile } from './files';
import { PdfPreview } from './PdfPreview';
import { blankRun, RunFields } from './RunFields';
import { KIND_NAMES, payrollIdOf } from './words';

const formSchema = payDocumentSchema.shape({
  userId: string().required('Choose who it is for.'),
  file: chosenFile('Choose the PDF.', LIMITS.pdfBytes),
});

export function UploadDrawer({ currency, onClose }: { currency: string; onClose: () => void }): ReactElement {
  const issue = useIssueDocument();
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { ...blankRun(currency), userId: '', gross: '', net: '' },
  });
  const { control } = form;
  const {
    field: file,
    fieldState: { error },
  } = useController({ control, name: 'file' });
  const userId = useWatch({ control, name: 'userId' });
  const person = usePeople().data?.find(({ id }) => id === userId);
  const chosen: File | undefined = file.value;

  return (
    <FormProvider {...form}>
      <FormDrawer
        wide
        title="Upload a pay document"
        subtitle="Check that the name on the PDF is theirs. They are alerted as soon as you issue it."
        form={form}
        submitLabel={person ? `Issue to ${person.firstName}` : 'Issue'}
        onClose={onClose}
        onSubmit={async (values) => {
          await issue.mutateAsync(values);
          toast(`${KIND_NAMES[values.kind].one} issued`);
          onClose();
        }}
      >
        <div className="grid gap-6 md:grid-cols-2">
          <div className="flex min-w-0 flex-col gap-5">
            {/* Leavers too: a last payslip comes after the last day. */}
            <PersonField control={control} name="userId" label="Person" offer={() => true} />
            <RunFields />
            <FieldRow>
              <TextField control={control} name="gross" label="Gross" inputMode="decimal" />
              <TextField control={control} name="net" label="Net" inputMode="decimal" />
            </FieldRow>
            <FileDrop
              label={chosen?.name ?? 'Choose the PDF'}
              hint={chosen ? 'Choose or drop another to replace it' : 'Or drop it here'}
              accept={PDF_TYPES}
              onFiles={([pdf]) => file.onChange(pdf)}
            />
          </div>
          <div className="flex min-w-0 flex-col gap-3">
            {error && <Notice tone="bad">{error.message}</Notice>}
            {person && <PersonLines name={person.displayName} detail={payrollIdOf(person)} />}
            {chosen ? (
              <PdfPreview source={chosen} />
            ) : (
              <div className="grid flex-1 place-items-center rounded-xl bg-page">
                <EmptyState
                  icon={documentTextOutline}
                  title="No PDF chosen"
                  hint="It is shown here before you issue it."
                />
              </div>
            )}
          </div>
        </div>
      </FormDrawer>
    </FormProvider>
  );
}
