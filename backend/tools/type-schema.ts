import ts from 'typescript';
import type { JsonSchema } from '../src/http/json-schema';

/** To the compiler these are plain strings, so they are known by the name that a field was declared with. */
const FORMATS: Record<string, string> = { Instant: 'date-time', LocalDate: 'date' };

const PRIMITIVES: [ts.TypeFlags, string][] = [
  [ts.TypeFlags.StringLike, 'string'],
  [ts.TypeFlags.NumberLike, 'number'],
  [ts.TypeFlags.BooleanLike, 'boolean'],
  [ts.TypeFlags.Null, 'null'],
];

/** Gives the function that turns a type into JSON Schema. Each interface is put in `named` and referred to. */
export function typeConverter(
  checker: ts.TypeChecker,
  named: Record<string, JsonSchema>,
): (type: ts.Type) => JsonSchema {
  const owners = new Map<string, ts.Type>();

  function ofUnion({ types }: ts.UnionType): JsonSchema {
    const members = types.filter(({ flags }) => !(flags & ts.TypeFlags.Undefined));
    const words = members.filter((member) => member.isStringLiteral()).map(({ value }) => value);
    const others = members.filter((member) => !member.isStringLiteral() && member !== checker.getFalseType());
    const anyOf = [...(words.length > 0 ? [{ type: 'string', enum: words }] : []), ...others.map(convert)];
    return anyOf.length > 1 ? { anyOf } : (anyOf[0] ?? {});
  }

  function ofField(field: ts.Symbol): JsonSchema {
    const { valueDeclaration: declaration } = field;
    const declared = declaration && ts.isPropertySignature(declaration) ? declaration.type?.getText() : '';
    return {
      ...convert(checker.getTypeOfSymbol(field)),
      format: FORMATS[declared?.replace(' | null', '') ?? ''],
      description: ts.displayPartsToString(field.getDocumentationComment(checker)) || undefined,
    };
  }

  function ofObject(type: ts.Type): JsonSchema {
    const fields = type.getProperties();
    const values = type.getStringIndexType();
    return {
      type: 'object',
      properties: Object.fromEntries(fields.map((field) => [field.name, ofField(field)])),
      required: fields.filter(({ flags }) => !(flags & ts.SymbolFlags.Optional)).map(({ name }) => name),
      additionalProperties: values && convert(values),
    };
  }

  function ofInterface(type: ts.InterfaceType): JsonSchema {
    const { name } = type.symbol;
    if (!owners.has(name)) {
      owners.set(name, type);
      named[name] = ofObject(type);
    }
    return owners.get(name) === type ? { $ref: `#/components/schemas/${name}` } : ofObject(type);
  }

  function convert(type: ts.Type): JsonSchema {
    if (type.isStringLiteral()) return { type: 'string', enum: [type.value] };
    const primitive = PRIMITIVES.find(([flags]) => type.flags & flags);
    if (primitive) return { type: primitive[1] };
    if (type.flags & (ts.TypeFlags.Any | ts.TypeFlags.Unknown | ts.TypeFlags.Never)) return {};
    if (type.isUnion()) return ofUnion(type);
    const item = checker.isArrayLikeType(type) && type.getNumberIndexType();
    if (item) return { type: 'array', items: convert(item) };
    return type.isClassOrInterface() ? ofInterface(type) : ofObject(type);
  }

  return convert;
}
