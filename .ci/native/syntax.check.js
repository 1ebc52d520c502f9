const kotlin = require('@tree-sitter-grammars/tree-sitter-kotlin');
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { describe, it } = require('node:test');
const Parser = require('tree-sitter');
const swift = require('tree-sitter-swift');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const SOURCE_DIRECTORIES = ['modules', 'targets'];

const LANGUAGES = [
  {
    language: 'Swift',
    grammar: swift,
    extension: '.swift',
    invalidSources: ['func run() { let = 1 }', 'struct Habit {\n  let id: String\n', 'run(1'],
  },
  {
    language: 'Kotlin',
    grammar: kotlin,
    extension: '.kt',
    invalidSources: ['fun run() { val = 1 }', 'class Habit {\n  val id = 1\n', 'val id = run(1'],
  },
];

/** Returns the innermost nodes at which tree-sitter skipped or inserted a token. */
function listInvalidNodes(node) {
  if (!node.hasError && !node.isMissing) return [];
  const invalidNodes = node.children.flatMap(listInvalidNodes);
  return invalidNodes.length > 0 ? invalidNodes : [node];
}

function listSyntaxErrors(grammar, source) {
  const parser = new Parser();
  parser.setLanguage(grammar);
  // The Swift grammar rejects a valid `try await` after `switch` and `in`. Padding keeps columns.
  const text = source.replace(/(?<=\b(switch|in) try) await\b/g, (match) =>
    ' '.repeat(match.length),
  );
  const { rootNode } = parser.parse(text, undefined, { bufferSize: text.length + 1 });
  return listInvalidNodes(rootNode).map(
    ({ startPosition: { row, column } }) => `syntax error at line ${row + 1}, column ${column + 1}`,
  );
}

function listSourceFiles(extension) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath)),
  );
}

for (const { language, grammar, extension, invalidSources } of LANGUAGES) {
  describe(`${language} syntax`, () => {
    const filePaths = listSourceFiles(extension);

    it('finds source files', () => assert.notEqual(filePaths.length, 0));

    it('rejects invalid source', () => {
      for (const source of invalidSources) {
        assert.notDeepEqual(listSyntaxErrors(grammar, source), [], `accepted: ${source}`);
      }
    });

    for (const filePath of filePaths) {
      it(filePath, () => {
        const source = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
        assert.deepEqual(listSyntaxErrors(grammar, source), []);
      });
    }
  });
}
