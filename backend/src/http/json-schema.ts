import type { SchemaDescription, SchemaFieldDescription } from 'yup';

export interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  required?: string[];
  [keyword: string]: unknown;
}

const FORMATS = ['uuid', 'email', 'date', 'date-time'];
const BOUNDS: Record<string, [min: string, max: string]> = {
  string: ['minLength', 'maxLength'],
  number: ['minimum', 'maximum'],
  array: ['minItems', 'maxItems'],
};

function constraintsOf({ type, tests }: SchemaDescription): JsonSchema {
  const constraints: JsonSchema = {};
  const [minKeyword, maxKeyword] = BOUNDS[type] ?? [];
  for (const { name = '', params } of tests) {
    if (FORMATS.includes(name)) constraints.format = name;
    if (params?.regex instanceof RegExp) constraints.pattern = params.regex.source;
    if (minKeyword && Number.isFinite(params?.min)) constraints[minKeyword] = params?.min;
    if (maxKeyword && Number.isFinite(params?.max)) constraints[maxKeyword] = params?.max;
  }
  return constraints;
}

const isRequired = (field: SchemaFieldDescription): boolean =>
  'optional' in field && !field.optional && (field.default === undefined || 'fields' in field);

function contentsOf(field: SchemaFieldDescription): JsonSchema {
  if ('fields' in field) {
    const fields = Object.entries(field.fields);
    return {
      properties: Object.fromEntries(fields.map(([name, inner]) => [name, toJsonSchema(inner)])),
      required: fields.filter(([, inner]) => isRequired(inner)).map(([name]) => name),
    };
  }
  const inner = 'innerType' in field ? field.innerType : undefined;
  return inner && !Array.isArray(inner) ? { items: toJsonSchema(inner) } : {};
}

/** Turns what yup's `describe()` says of a schema into JSON Schema. */
export function toJsonSchema(field: SchemaFieldDescription): JsonSchema {
  if (!('tests' in field) || field.type === 'mixed') return {};
  const type = field.tests.some(({ name }) => name === 'integer') ? 'integer' : field.type;
  return {
    type: field.nullable ? [type, 'null'] : type,
    ...(field.oneOf.length > 0 && { enum: field.nullable ? [...field.oneOf, null] : field.oneOf }),
    ...(type !== 'object' && { default: field.default }),
    ...constraintsOf(field),
    ...contentsOf(field),
  };
}
