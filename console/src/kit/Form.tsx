import type { ReactElement, ReactNode } from 'react';
import { get, useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { errorMessage, refusalOf } from '../api/errors';
import { Notice } from './Notice';
import { reveal } from './reveal';

export interface FormProps<Values extends FieldValues, Checked> {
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
