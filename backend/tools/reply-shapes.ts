import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import type { ReplyShapes } from '../src/http/openapi';
import { typeConverter } from './type-schema';

const ROUTES = fileURLToPath(new URL('../src/routes/index.ts', import.meta.url));
const LIBRARY = /node_modules\/(?!@shiftlark|yup)/;

function declarationsIn(node: ts.Node): ts.ObjectLiteralExpression[] {
  if (ts.isCallExpression(node) && node.expression.getText() === 'route') {
    return node.arguments.filter(ts.isObjectLiteralExpression);
  }
  return node.getChildren().flatMap(declarationsIn);
}

/** Reads the shape of each route's reply from its handler's type, so that none is written out for OpenAPI. */
export function readReplyShapes(): ReplyShapes {
  const options = { strict: true, module: ts.ModuleKind.Preserve, lib: ['lib.es2023.d.ts'] };
  // Replies are made of our own types, and reading the libraries' would take most of the build's time.
  const fileExists = (file: string): boolean => !LIBRARY.test(file) && ts.sys.fileExists(file);
  const program = ts.createProgram([ROUTES], options, { ...ts.createCompilerHost(options), fileExists });
  const checker = program.getTypeChecker();
  const shapes: ReplyShapes = { named: {}, replies: [] };
  const toSchema = typeConverter(checker, shapes.named);

  /** A part that is a parameter, as where one declaration serves the three imports, stands for any word. */
  function patternOf(node: ts.Node | undefined): string {
    if (!node || ts.isParameter(node) || ts.isCallExpression(node)) return '[a-z-]+';
    if (ts.isStringLiteralLike(node)) return node.text;
    if (ts.isTemplateExpression(node)) {
      const spans = node.templateSpans.map(({ expression, literal }) => patternOf(expression) + literal.text);
      return node.head.text + spans.join('');
    }
    if (ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node)) return patternOf(node.initializer);
    const symbol = checker.getShorthandAssignmentValueSymbol(node) ?? checker.getSymbolAtLocation(node);
    return patternOf(symbol?.valueDeclaration);
  }

  function bodyOf(handler: ts.Node | undefined): ts.Type | undefined {
    const returned = handler && checker.getTypeAtLocation(handler).getCallSignatures()[0]?.getReturnType();
    const body = returned && checker.getAwaitedType(returned)?.getProperty('body');
    return body && checker.getTypeOfSymbol(body);
  }

  const files = program.getSourceFiles().filter(({ fileName }) => fileName.includes('/backend/src/routes/'));
  for (const { properties } of files.flatMap(declarationsIn)) {
    const part = (name: string): ts.Node | undefined =>
      properties.find((each) => each.name?.getText() === name);
    const body = bodyOf(part('handle'));
    const route = `^${patternOf(part('method'))} ${patternOf(part('path'))}$`;
    if (body) shapes.replies.push({ route, schema: toSchema(body) });
  }
  return shapes;
}
