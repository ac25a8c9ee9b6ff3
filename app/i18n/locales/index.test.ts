import path from 'node:path';
import ts from 'typescript';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, LANGUAGE_TAGS, type Language } from '@shiftlark/core/account/types';
import { LIMITS } from '@shiftlark/core/limits';
import { TRANSLATIONS } from '.';
import { createI18n } from '..';

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;

function flatten(words: object, prefix = ''): Record<string, string> {
  return Object.assign(
    {},
    ...Object.entries(words).map(([key, value]) =>
      typeof value === 'string' ? { [prefix + key]: value } : flatten(value, `${prefix}${key}.`),
    ),
  );
}

const english = flatten(TRANSLATIONS.en);
const placeholders = (text = '') => [...(text.match(/{{.*?}}/g) ?? [])].sort().join();

function keysWithOtherPlaceholders(words: Record<string, string>, source: Record<string, string>) {
  return Object.keys(words).filter(
    (key) =>
      placeholders(words[key]) !== placeholders(source[key] ?? source[key.replace(PLURAL_ENDING, '_other')]),
  );
}

/** Every string in the app's code, with each template spelt out for all the values that its types allow. */
function stringsInTheApp(): Set<string> {
  const root = path.resolve(import.meta.dirname, '../../..');
  const { config } = ts.readConfigFile(path.join(root, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent({ ...config, include: ['app'] }, ts.sys, root);
  const host = { ...ts.createCompilerHost(options), jsDocParsingMode: ts.JSDocParsingMode.ParseNone };
  const program = ts.createProgram(fileNames, options, host);
  const checker = program.getTypeChecker();
  const strings = new Set<string>();

  function valuesOf(expression: ts.Expression): string[] {
    const type = checker.getTypeAtLocation(expression);
    return (type.isUnion() ? type.types : [type]).flatMap((one) => (one.isStringLiteral() ? one.value : []));
  }

  function visit(node: ts.Node): void {
    if (ts.isStringLiteral(node)) strings.add(node.text);
    if (ts.isTemplateExpression(node) && node.head.text.split('.')[0]! in TRANSLATIONS.en) {
      let texts = [node.head.text];
      for (const { expression, literal } of node.templateSpans) {
        texts = texts.flatMap((start) => valuesOf(expression).map((value) => start + value + literal.text));
      }
      for (const text of texts) strings.add(text);
    }
    ts.forEachChild(node, visit);
  }

  for (const name of fileNames) visit(program.getSourceFile(name)!);
  return strings;
}

describe.each(LANGUAGES)('in %s', (language) => {
  const words = flatten(TRANSLATIONS[language]);

  test('the app and the mails fill in the same facts as in English', async () => {
    const mails = async (code: Language) =>
      (await import(`../../../backend/src/mail/locales/${code}.ts`))[code];
    expect(keysWithOtherPlaceholders(words, english)).toEqual([]);
    expect(keysWithOtherPlaceholders(await mails(language), await mails('en'))).toEqual([]);
  });

  test('every key has words, and whatever is counted has each of the language’s plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(LANGUAGE_TAGS[language]).resolvedOptions();
    const wanted = Object.keys(english).flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_ENDING, `_${form}`)),
    );
    expect(
      Object.keys(words)
        .filter((key) => words[key])
        .sort(),
    ).toEqual([...new Set(wanted)].sort());
  });

  test('a ready-made reason or description is long enough to be sent as it is', () => {
    const tooShort = (group: RegExp, { min }: { min: number }) =>
      Object.entries(words).filter(([key, text]) => group.test(key) && text.length < min);
    expect(tooShort(/\.reasons\./, LIMITS.reason)).toEqual([]);
    expect(tooShort(/\.starters\./, LIMITS.issueDescription)).toEqual([]);
  });
});

test.each([
  ['pl', [1, 2, 5, 12, 22], ['1 pozycja', '2 pozycje', '5 pozycji', '12 pozycji', '22 pozycje']],
  ['ro', [1, 19, 20, 102], ['1 poziție', '19 poziții', '20 de poziții', '102 poziții']],
  ['pt', [0, 1, 2], ['0 posições', '1 posição', '2 posições']],
  ['es', [0, 1, 2], ['0 posiciones', '1 posición', '2 posiciones']],
] as const)('a worker who changes to %s sees things counted its way', async (language, counts, expected) => {
  const t = await createI18n('en').changeLanguage(language);
  expect(counts.map((count) => t('unsent.positions', { count }))).toEqual(expected);
});

test('nothing is translated that the app never shows', () => {
  const used = stringsInTheApp();
  // A dialog may ask for its whole group of words at once, but nothing asks for a whole file's.
  const namesOf = (key: string) => [key.replace(PLURAL_ENDING, ''), key.replace(/(\.\w+)\.\w+$/, '$1')];
  expect(Object.keys(english).filter((key) => !namesOf(key).some((name) => used.has(name)))).toEqual([]);
});
