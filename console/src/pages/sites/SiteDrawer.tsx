import { yupResolver } from '@hookform/resolvers/yup';
import { parseCoordinates } from '@shiftlark/core/account/coordinates';
import type { EmployerSite } from '@shiftlark/core/account/employer-types';
import { siteSchema } from '@shiftlark/core/account/schemas';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { string, type InferType } from 'yup';
import { useAccount } from '../../api/account';
import { useSaveSite } from '../../api/sites';
import { NumberField, TextAreaField, TextField } from '../../kit/Fields';
import { FormDrawer } from '../../kit/FormDrawer';
import { SiteMap } from '../../kit/SiteMap';
import { TaskListField } from '../../kit/TaskListField';
import { toast } from '../../kit/Toasts';

const HOW_TO_COPY = 'In Google Maps, right-click the spot, then click its numbers to copy.';

function locationProblem({ value }: { value: string }): string {
  const cause = /^\s*https?:/i.test(value)
    ? 'This link holds no position. Short sharing links never do.'
    : 'Paste coordinates, such as 53.4794, -2.2453.';
  return `${cause} ${HOW_TO_COPY}`;
}

const schema = siteSchema.omit(['lat', 'lng']).shape({
  location: string()
    .defined()
    .test('location', locationProblem, (pasted) => parseCoordinates(pasted) !== null),
});

export function SiteDrawer({ site, onClose }: { site?: EmployerSite; onClose: () => void }): ReactElement {
  const { geofenceDefaultM } = useAccount().workspace;
  const save = useSaveSite(site?.id);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: {
      name: site?.name ?? '',
      address: site?.address ?? '',
      location: site ? `${site.lat}, ${site.lng}` : '',
      radiusM: site?.radiusM ?? geofenceDefaultM,
      accessNotes: site?.accessNotes ?? '',
      taskTitles: site?.taskTitles ?? [],
    },
  });
  const { control } = form;
  const [pasted, radiusM] = useWatch({ control, name: ['location', 'radiusM'] });
  const position = parseCoordinates(pasted);

  async function submit({ location, ...details }: InferType<typeof schema>): Promise<void> {
    await save.mutateAsync({ ...details, ...parseCoordinates(location) });
    toast(`${details.name} ${site ? 'saved' : 'added'}`);
    onClose();
  }

  return (
    <FormDrawer
      title={site?.name ?? 'Add site'}
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="address" label="Address" />
      <TextField
        control={control}
        name="location"
        label="Location"
        placeholder="Paste coordinates or a full maps link"
        hint={HOW_TO_COPY}
      />
      <NumberField
        control={control}
        name="radiusM"
        label="Radius in metres"
        placeholder={String(geofenceDefaultM)}
        hint="A clock-in inside this circle is verified. Outside it, the app asks for a reason."
      />
      {position && (
        <figure>
          <SiteMap site={{ ...position, radiusM: Math.max(0, radiusM ?? geofenceDefaultM) }} />
          <figcaption className="mt-1.5 flex justify-between text-caption tabular-nums text-secondary">
            {position.lat.toFixed(5)}, {position.lng.toFixed(5)}
            <a
              className="link"
              target="_blank"
              rel="noreferrer"
              href={`https://www.openstreetmap.org/?mlat=${position.lat}&mlon=${position.lng}&zoom=18`}
            >
              Check the spot on a street map
            </a>
          </figcaption>
        </figure>
      )}
      <TextAreaField
        control={control}
        name="accessNotes"
        label="Access notes"
        optional
        hint="Doors, keys and parking. Shown to everyone with a shift here."
      />
      <TaskListField
        control={control}
        name="taskTitles"
        label="Task list"
        optional
        hint="One task on each line. New shifts here start with this list."
      />
    </FormDrawer>
  );
}
