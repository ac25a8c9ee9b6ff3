import { useId, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Button } from './Button';
import { Drawer, type DrawerProps } from './Drawer';
import { Form, type FormProps } from './Form';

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
