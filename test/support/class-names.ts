import ts from 'typescript';
import { readSourceFiles } from './source-files';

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
  for (const { filePath, text } of readSourceFiles(['app', 'components'])) {
    const sourceFile = ts.createSourceFile(filePath, text, ts.ScriptTarget.Latest, true);
    collectClassNames(sourceFile, false, classNames);
  }
  return [...new Set(classNames)];
}
