import { useId, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Form, type FormProps } from './Form';
import { useCloseGuard } from './LeaveGuard';

interface FormDialogProps<Values extends FieldValues, Checked> extends FormProps<Values, Checked> {
  title: string;
  submitLabel: string;
  danger?: boolean;
  onClose: () => void;
}

export function FormDialog<Values extends FieldValues, Checked>(
  props: FormDialogProps<Values, Checked>,
): ReactElement {
  const { form, onSubmit, title, submitLabel, danger, onClose, children } = props;
  const id = useId();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { requestClose, guard } = useCloseGuard(isDirty, onClose);
  return (
    <>
      {guard}
      <Dialog
        title={title}
        onClose={requestClose}
        footer={
          <>
            <Button label="Cancel" onClick={requestClose} />
            <Button
              type="submit"
              form={id}
              variant={danger ? 'danger' : 'primary'}
              label={submitLabel}
              busy={isSubmitting}
            />
          </>
        }
      >
        <Form id={id} form={form} onSubmit={onSubmit}>
          {children}
        </Form>
      </Dialog>
    </>
  );
}
