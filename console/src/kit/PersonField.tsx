import type { User } from '@shiftlark/core/account/types';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { usePeople } from '../api/people';
import { PickerField, type PickerFieldProps } from './Picker';

type PersonFieldProps<Values extends FieldValues, Checked> = Omit<
  PickerFieldProps<Values, Checked>,
  'options'
> & {
  /** Who can be chosen: by default, everyone who has not left. Whoever is already chosen is always shown. */
  offer?: (person: User) => boolean;
};

export function PersonField<Values extends FieldValues, Checked>(
  props: PersonFieldProps<Values, Checked>,
): ReactElement {
  const { offer = (person) => person.active, ...picker } = props;
  const chosen: unknown[] = [useWatch({ control: picker.control, name: picker.name })].flat();
  const options = (usePeople().data ?? [])
    .filter((person) => offer(person) || chosen.includes(person.id))
    .map((person) => ({ value: person.id, label: person.displayName, detail: person.email }));
  return <PickerField placeholder="Type a name" options={options} {...picker} />;
}
