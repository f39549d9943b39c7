/** Runs the checks of the tablet builds that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const environment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // The bundles are discarded, and this reserved name never resolves.
  EXPO_PUBLIC_SERVER_URL: 'https://panto.invalid',
};

/** Returns the program's standard output. A failure throws an error that includes it. */
function runProgram(program: string, args: string[]): string {
  try {
    return execFileSync(program, args, { env: environment, encoding: 'utf8', stdio: 'pipe' });
  } catch (error) {
    const { message, stdout = '' } = error as Error & { stdout?: string };
    throw new Error(`${message}\n${stdout}`, { cause: error });
  }
}

function runPackageScript(scriptPath: string, args: string[]): string {
  return runProgram(process.execPath, [path.join('node_modules', scriptPath), ...args]);
}

function assertReleaseSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  // Guards the pattern below against a change in how Metro writes paths.
  if (!sources.includes('/App.tsx')) {
    throw new Error(`${sourceMapPath} does not list /App.tsx among its sources`);
  }
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The release bundle contains ${developmentSources.join(', ')}`);
  }
}

function checkBundle(platform: string, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  runPackageScript('expo/bin/cli', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  assertReleaseSources(`${bundlePath}.map`);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runProgram(hermescPath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  const sizeMegabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: release bundle compiles to ${sizeMegabytes} MB, with nothing from dev/`,
  );
}

function checkAutolinking(): void {
  // The command exits with 0 even when it finds duplicates.
  const report = runPackageScript('expo/bin/autolinking', [
    'verify',
    '--platform=native',
    '--json',
  ]);
  const { dependencies, duplicates } = JSON.parse(report) as Record<string, { name: string }[]>;
  if (duplicates.length > 0) {
    const names = duplicates.map(({ name }) => name).join(', ');
    throw new Error(`Native modules are installed in several versions: ${names}`);
  }
  console.log(`Autolinking finds ${dependencies.length} native modules and no duplicates`);
}

function checkCodegen(outputDirectory: string): void {
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
  console.log('Codegen succeeds for both platforms');
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'panto-native-'));
try {
  checkAutolinking();
  checkCodegen(outputDirectory);
  for (const platform of PLATFORMS) {
    checkBundle(platform, outputDirectory);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
