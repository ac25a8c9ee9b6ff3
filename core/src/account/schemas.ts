import { object, type InferType } from 'yup';
import { capitals, choice, email, flag, integer, latitude, list, longitude, text, uuid } from '../fields';
import { LIMITS } from '../limits';
import { isHex } from '../theme/color';
import { isKnownZone } from '../time/zone';
import { LANGUAGES, ROLES } from './types';

const MINUTES_PER_WEEK = 7 * 24 * 60;

const emptyAsNull = (value: unknown): unknown => (value === '' ? null : value);

export const companyCodeField = capitals(LIMITS.companyCode).matches(
  /^[A-Z\d]*$/,
  'Use only letters and digits.',
);

export const lookupSchema = object({
  companyCode: companyCodeField.optional(),
  email: email()
    .optional()
    .test({
      name: 'some',
      message: 'Enter a company code or an e-mail address.',
      test: (address, { parent }) => address !== undefined || 'companyCode' in parent,
    }),
  /** The mail's language, for someone who has chosen one before signing in. */
  language: choice(LANGUAGES).optional(),
});
export type Lookup = InferType<typeof lookupSchema>;

export const verificationSchema = object({
  challengeId: uuid(),
  code: text({ min: LIMITS.signInCodeDigits, max: LIMITS.signInCodeDigits }).matches(
    /^\d*$/,
    'Use only digits.',
  ),
});
export type EnteredCode = InferType<typeof verificationSchema>;

export const preferencesSchema = object({
  id: uuid(),
  pushEnabled: flag().optional(),
  language: choice(LANGUAGES).optional(),
});
export type PreferencesChange = InferType<typeof preferencesSchema>;

export const workspaceSchema = object({
  name: text(LIMITS.name),
  code: companyCodeField,
  timezone: text(LIMITS.name).test({
    name: 'zone',
    message: 'This must be a time zone, such as Europe/London.',
    skipAbsent: true,
    // A bare offset would not follow the clock changes.
    test: (zone) => /^[a-z]{2}/i.test(zone) && isKnownZone(zone),
  }),
  adminEmail: email(),
  adminName: text(LIMITS.name),
});
export type WorkspaceInput = InferType<typeof workspaceSchema>;

export const settingsSchema = object({
  name: text(LIMITS.name),
  primaryColor: text(LIMITS.name).test({
    name: 'color',
    message: 'Enter a colour, such as #2563EB.',
    skipAbsent: true,
    test: (color) => isHex(color),
  }),
  geofenceDefaultM: integer(LIMITS.radiusM),
  overtimeThresholdMinutes: integer({ min: 1, max: MINUTES_PER_WEEK }).nullable(),
  adpCompanyCode: text({ min: 0, max: 10 }).transform(emptyAsNull).nullable(),
}).partial();
export type SettingsPatch = InferType<typeof settingsSchema>;

export const personSchema = object({
  email: email(),
  firstName: text(LIMITS.name),
  /** Empty for someone who has only one name. */
  lastName: text({ ...LIMITS.name, min: 0 }),
  role: choice(ROLES),
  supervisorId: uuid().nullable().optional(),
  payrollId: text(LIMITS.payrollId).transform(emptyAsNull).nullable().optional(),
  isAdmin: flag().optional(),
  language: choice(LANGUAGES).optional(),
  active: flag().optional(),
});
export type PersonInput = InferType<typeof personSchema>;

export const personPatchSchema = personSchema.partial();
export type PersonPatch = InferType<typeof personPatchSchema>;

/** Without `userIds`, everyone who has neither been invited nor signed in. */
export const invitationsSchema = object({ userIds: list(uuid(), { min: 1, max: 5000 }).optional() });

export const siteSchema = object({
  name: text(LIMITS.name),
  address: text(LIMITS.address),
  lat: latitude(),
  lng: longitude(),
  /** Missing or null, it is the workspace's default. */
  radiusM: integer(LIMITS.radiusM).nullable().optional(),
  accessNotes: text(LIMITS.notes).optional(),
  taskTitles: list(text(LIMITS.name), { min: 0, max: LIMITS.tasksPerShift }).optional(),
});
export type SiteInput = InferType<typeof siteSchema>;

export const sitePatchSchema = siteSchema.partial();
export type SitePatch = InferType<typeof sitePatchSchema>;

export const apiKeySchema = object({ name: text(LIMITS.name) });
