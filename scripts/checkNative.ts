/** Runs the checks of the tablet builds that need neither Xcode nor the Android SDK. */
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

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
async function runProgram(program: string, args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)(program, args, { env: environment })).stdout;
  } catch (error) {
    const { message, stdout = '' } = error as Error & { stdout?: string };
    throw new Error(`${message}\n${stdout}`, { cause: error });
  }
}

function runPackageScript(scriptPath: string, args: string[]): Promise<string> {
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

async function checkBundle(platform: string, outputDirectory: string): Promise<void> {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  await runPackageScript('expo/bin/cli', [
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
  await runProgram(hermescPath, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const sizeMegabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: release bundle compiles to ${sizeMegabytes} MB, with nothing from dev/`,
  );
}

async function checkAutolinking(): Promise<void> {
  // The command exits with 0 even when it finds duplicates.
  const report = await runPackageScript('expo/bin/autolinking', [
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

async function checkCodegen(outputDirectory: string): Promise<void> {
  await runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${path.join(outputDirectory, 'codegen')}`,
  ]);
  console.log('Codegen succeeds for both platforms');
}

async function runChecks(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'panto-native-'));
  const results = await Promise.allSettled([
    checkAutolinking(),
    checkCodegen(outputDirectory),
    ...PLATFORMS.map(platform => checkBundle(platform, outputDirectory)),
  ]);
  rmSync(outputDirectory, { recursive: true });
  for (const result of results) {
    if (result.status === 'rejected') {
      console.error(result.reason);
      process.exitCode = 1;
    }
  }
}

void runChecks();
