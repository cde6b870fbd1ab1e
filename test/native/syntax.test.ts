import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listModuleFiles, readModuleFile } from './nativeProject';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks text that it cannot parse as ERROR, and inserts a missing token as an empty leaf. */
function findErrorLines(node) {
  const { start, end } = node.range();
  const isMissingToken = node.isLeaf() && start.index === end.index;
  if (node.kind() === 'ERROR' || isMissingToken) return [start.line + 1];
  return node.children().flatMap(findErrorLines);
}

describe.each([
  ['swift', listModuleFiles('ios', '.swift')],
  ['kotlin', listModuleFiles('android/src', '.kt')],
])('%s', (language, filePaths) => {
  const findErrors = (source) => findErrorLines(parse(language, source).root());

  test.each(filePaths)('%s parses', (filePath) => {
    expect(findErrors(readModuleFile(filePath))).toEqual([]);
  });

  test('the check finds an unclosed parenthesis', () => {
    expect(findErrors(readModuleFile(filePaths[0]).replace(/\)\n/, '\n'))).not.toEqual([]);
  });
});
