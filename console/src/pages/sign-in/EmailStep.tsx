import { yupResolver } from '@hookform/resolvers/yup';
import { companyCodeField, type Lookup } from '@shiftlark/core/account/schemas';
import { email } from '@shiftlark/core/fields';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { refusalOf } from '../../api/errors';
import { Button } from '../../kit/Button';
import { TextField } from '../../kit/Fields';
import { Form } from '../../kit/Form';

const schema = object({ email: email(), companyCode: companyCodeField.optional() });

export function EmailStep({ onSend }: { onSend: (lookup: Lookup) => Promise<void> }): ReactElement {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });
  const [needsCompanyCode, setNeedsCompanyCode] = useState(false);

  async function send(lookup: Lookup): Promise<void> {
    try {
      await onSend(lookup);
    } catch (error) {
      const { code, message } = refusalOf(error) ?? {};
      if (code === 'company_code_needed') setNeedsCompanyCode(true);
      else if (code === 'no_account') form.setError('email', { message }, { shouldFocus: true });
      else if (code === 'unknown_company_code')
        form.setError('companyCode', { message }, { shouldFocus: true });
      else throw error;
    }
  }

  return (
    <Form form={form} onSubmit={send}>
      <div className="text-center">
        <h1 className="text-xl font-bold">Sign in to the office</h1>
        <p className="mt-1 text-secondary">We e-mail you a code. There is no password.</p>
      </div>
      <TextField
        control={form.control}
        name="email"
        label="Work email"
        type="email"
        autoComplete="email"
        autoFocus
      />
      {needsCompanyCode && (
        <TextField
          control={form.control}
          name="companyCode"
          label="Company code"
          hint="This address is used at more than one company."
          autoFocus
        />
      )}
      <Button type="submit" variant="primary" label="Continue" busy={form.formState.isSubmitting} />
    </Form>
  );
}
