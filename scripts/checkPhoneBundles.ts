/** Exports the iOS and Android production bundles, and fails if either contains a stand-in or a test. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOption = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export --platform ios --platform android --source-maps ${bytecodeOption}`, {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const directory = path.join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };

  if (!sources.includes('/App.tsx')) throw new Error(`${mapPath} does not list sources relative to the project root`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);

  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB, none from dev/, test/ or e2e/`);
}
