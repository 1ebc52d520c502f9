const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const EXCLUDED_PATH_PATTERN = /^(\.|ios$|android$|screenshots$)|\b(node_modules|dist|Generated)$/;

/**
 * Runs `expo prebuild` for the development variant in a temporary copy of the repository, since
 * prebuild rewrites package.json, ios/ and android/. Returns the copy's directory.
 */
function prebuildCopy() {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'yeartile-prebuild-'));
  process.once('exit', () => rmSync(projectDirectory, { recursive: true }));

  cpSync(ROOT_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !EXCLUDED_PATH_PATTERN.test(path.relative(ROOT_DIRECTORY, source)),
  });
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      APP_VARIANT: 'development',
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
  return projectDirectory;
}

module.exports = { prebuildCopy };
