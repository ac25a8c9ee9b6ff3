import { useId, type ReactElement, type ReactNode } from 'react';
import { get, useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { errorMessage, refusalOf } from '../api/errors';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Drawer, type DrawerProps } from './Drawer';
import { useCloseGuard } from './LeaveGuard';
import { Notice } from './Notice';
import { reveal } from './reveal';

interface FormProps<Values extends FieldValues, Checked> {
  form: UseFormReturn<Values, unknown, Checked>;
  /** When this rejects, the server's reasons are shown by their fields and what was typed stays. */
  onSubmit: (values: Checked) => Promise<unknown>;
  children: ReactNode;
}

export function Form<Values extends FieldValues, Checked>({
  id,
  form,
  onSubmit,
  children,
}: FormProps<Values, Checked> & { id?: string }): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const isField = (name: string): name is Path<Values> => get(form.getValues(), name) !== undefined;

  async function submit(values: Checked): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const reasons = refusalOf(error)?.fields ?? {};
      const names = Object.keys(reasons).filter(isField);
      names.forEach((name, index) =>
        form.setError(name, { message: reasons[name] }, { shouldFocus: index === 0 }),
      );
      if (names.length === 0) form.setError('root', { message: errorMessage(error) });
    }
  }

  return (
    <form
      id={id}
      noValidate
      className="flex flex-col gap-5"
      onSubmit={(event) => {
        event.preventDefault();
        // React bubbles through portals, so a dialog's form would also submit the drawer's behind it.
        event.stopPropagation();
        if (!isSubmitting) void form.handleSubmit(submit)(event);
      }}
    >
      {errors.root && (
        <div ref={reveal} className="scroll-m-6">
          <Notice tone="bad">{errors.root.message}</Notice>
        </div>
      )}
      {children}
    </form>
  );
}

type FormDrawerProps<Values extends FieldValues, Checked> = FormProps<Values, Checked> &
  DrawerProps & { submitLabel: string };

/** A drawer that is one form. `footer` goes to the left of the submit button. */
export function FormDrawer<Values extends FieldValues, Checked>(
  props: FormDrawerProps<Values, Checked>,
): ReactElement {
  const { form, onSubmit, submitLabel, footer, dirty, children, ...drawer } = props;
  const id = useId();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  return (
    <Drawer
      {...drawer}
      dirty={isDirty || dirty}
      footer={
        <>
          {footer && <div className="mr-auto flex gap-2">{footer}</div>}
          <Button
            type="submit"
            form={id}
            variant="primary"
            label={submitLabel}
            busy={isSubmitting}
            className="min-w-28"
          />
        </>
      }
    >
      <Form id={id} form={form} onSubmit={onSubmit}>
        {children}
      </Form>
    </Drawer>
  );
}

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
