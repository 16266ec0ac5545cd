import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

function isClassList(node) {
  if (ts.isJsxAttribute(node)) return /className$/i.test(node.name.getText());
  return ts.isCallExpression(node) && ['cva', 'mergeClasses'].includes(node.expression.getText());
}

function isComparison(node) {
  return (
    ts.isBinaryExpression(node) && node.operatorToken.kind === ts.SyntaxKind.EqualsEqualsEqualsToken
  );
}

function collectClassNames(node, isInClassList, classNames) {
  if (isInClassList && ts.isStringLiteralLike(node)) classNames.push(...node.text.split(' '));
  if (isInClassList && isComparison(node)) return;
  node.forEachChild((child) => {
    collectClassNames(child, isInClassList || isClassList(node), classNames);
  });
}

/** Every class in a `className` prop, `cva` or `mergeClasses` under app/ and components/. */
export function findUsedClassNames() {
  const classNames = [];
  for (const directory of ['app', 'components']) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
    for (const fileName of fileNames.filter((name) => /\.tsx?$/.test(name))) {
      const text = readFileSync(path.join(directory, fileName), 'utf8');
      const sourceFile = ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
      collectClassNames(sourceFile, false, classNames);
    }
  }
  return [...new Set(classNames)];
}
