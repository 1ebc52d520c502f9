const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['modules', 'targets'];

const LANGUAGES = [
  {
    language: 'swift',
    extension: '.swift',
    invalidSources: ['func run() { let = 1 }', 'struct Habit {\n  let id: String\n', 'run(1'],
  },
  {
    language: 'kotlin',
    extension: '.kt',
    invalidSources: ['fun run() { val = 1 }', 'class Habit {\n  val id = 1\n', 'val id = run(1'],
  },
];

registerDynamicLanguage({ swift, kotlin });

/** tree-sitter recovers from an error with an ERROR node, or by inserting a token of no width. */
function listInvalidNodes(node) {
  const { start, end } = node.range();
  const isInsertedToken = node.isLeaf() && !node.isNamed() && start.index === end.index;
  if (node.kind() === 'ERROR' || isInsertedToken) return [node];
  return node.children().flatMap(listInvalidNodes);
}

function listSyntaxErrors(language, source) {
  return listInvalidNodes(parse(language, source).root()).map((node) => {
    const { line, column } = node.range().start;
    const cause = node.kind() === 'ERROR' ? 'unexpected syntax' : `missing ${node.kind()}`;
    return `${line + 1}:${column + 1} ${cause}`;
  });
}

function listSourceFiles(extension) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath)),
  );
}

for (const { language, extension, invalidSources } of LANGUAGES) {
  describe(`${language} syntax`, () => {
    const filePaths = listSourceFiles(extension);

    it('finds source files', () => assert.notEqual(filePaths.length, 0));

    it('rejects invalid source', () => {
      for (const source of invalidSources) {
        assert.notDeepEqual(listSyntaxErrors(language, source), [], `accepted: ${source}`);
      }
    });

    for (const filePath of filePaths) {
      it(filePath, () => {
        const source = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
        assert.deepEqual(listSyntaxErrors(language, source), []);
      });
    }
  });
}
