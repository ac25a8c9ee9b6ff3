import { yupResolver } from '@hookform/resolvers/yup';
import type { Person } from '@shiftlark/core/account/employer-types';
import { personSchema, type PersonPatch } from '@shiftlark/core/account/schemas';
import { LANGUAGES, ROLE_NAMES, ROLES } from '@shiftlark/core/account/types';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useSavePerson } from '../../api/people';
import { FieldRow } from '../../kit/FieldFrame';
import { CheckboxField, SelectField, TextField } from '../../kit/Fields';
import { FormDrawer } from '../../kit/FormDrawer';
import { PersonField } from '../../kit/PersonField';
import { toast } from '../../kit/Toasts';
import { LeaverButton } from './LeaverButton';
import { PersonAccess } from './PersonAccess';
import { LANGUAGE_NAMES } from './words';

const schema = personSchema.omit(['active']);
const NEW_STARTER = {
  firstName: '',
  lastName: '',
  email: '',
  role: 'operative',
  supervisorId: null,
  payrollId: null,
  language: 'en',
  isAdmin: false,
} as const;

export function PersonDrawer({ person, onClose }: { person?: Person; onClose: () => void }): ReactElement {
  const save = useSavePerson(person?.id);
  const { firstName, lastName, email, role, supervisorId, payrollId, language, isAdmin } =
    person ?? NEW_STARTER;
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      firstName,
      lastName,
      email,
      role,
      supervisorId,
      payrollId: payrollId ?? '',
      language,
      isAdmin,
    },
  });
  const { control } = form;

  async function submit(values: PersonPatch): Promise<void> {
    // A worker may have chosen another language on their phone since this list was fetched.
    const keepsLanguage = person && values.language === form.formState.defaultValues?.language;
    const saved = await save.mutateAsync({
      ...values,
      language: keepsLanguage ? undefined : values.language,
    });
    toast(`${saved.displayName} ${person ? 'saved' : 'added'}`);
    onClose();
  }

  return (
    <FormDrawer
      title={person?.displayName ?? 'Add person'}
      form={form}
      submitLabel="Save"
      footer={person?.active && <LeaverButton person={person} />}
      onSubmit={submit}
      onClose={onClose}
    >
      {person && <PersonAccess person={person} />}
      <FieldRow>
        <TextField control={control} name="firstName" label="First name" />
        <TextField control={control} name="lastName" label="Last name" />
      </FieldRow>
      <TextField
        control={control}
        name="email"
        label="E-mail"
        type="email"
        hint="Their sign-in codes go here. A personal address is fine."
      />
      <FieldRow>
        <SelectField
          control={control}
          name="role"
          label="Role"
          options={ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }))}
        />
        <SelectField
          control={control}
          name="language"
          label="Language"
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        />
      </FieldRow>
      <FieldRow>
        <PersonField
          control={control}
          name="supervisorId"
          label="Supervisor"
          optional
          hint="Gets their issue reports."
          offer={(other) => other.active && other.role === 'supervisor' && other.id !== person?.id}
        />
        <TextField
          control={control}
          name="payrollId"
          label="Payroll ID"
          optional
          hint="As in your payroll software."
        />
      </FieldRow>
      <CheckboxField
        control={control}
        name="isAdmin"
        label="Administrator"
        hint="Can sign in here, and see and change everything, pay included."
      />
    </FormDrawer>
  );
}
