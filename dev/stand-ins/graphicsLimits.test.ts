import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../paths';
import { restrictToExpoGl, UNSUPPORTED_METHODS } from './graphicsLimits';

const RGBA16F = 0x881a;
const TEXTURE_BINDING_2D = 0x8069;

function createRestrictedContext() {
  const methods = ['getParameter', 'getExtension', 'texStorage2D', 'texImage2D'].map(name => [
    name,
    () => ({}),
  ]);
  return restrictToExpoGl({ ...Object.fromEntries(methods), RGBA16F, TEXTURE_BINDING_2D });
}

test('every method that the installed expo-gl leaves unimplemented is refused', () => {
  const directory = join(PROJECT_DIRECTORY, 'node_modules/expo-gl/common');
  const source = readdirSync(directory)
    .filter(name => name.endsWith('.cpp'))
    .map(name => readFileSync(join(directory, name), 'utf8'))
    .join('\n');

  const names = [...source.matchAll(/^UNIMPL_NATIVE_METHOD\((\w+)\)/gm)].map(match => match[1]);

  expect(names).toContain('fenceSync');
  expect(names.filter(name => !UNSUPPORTED_METHODS.has(name))).toEqual([]);
});

test.each<[string, (context: WebGL2RenderingContext) => unknown]>([
  ['a missing method', context => context.renderbufferStorageMultisample(0, 4, 0, 1, 1)],
  ['a missing parameter', context => context.getParameter(TEXTURE_BINDING_2D)],
  ['an unknown extension', context => context.getExtension('OVR_multiview2')],
  ['a float texture', context => context.texStorage2D(0, 1, RGBA16F, 1, 1)],
])('%s throws', (_, call) => {
  expect(() => call(createRestrictedContext())).toThrow('is not available in expo-gl');
});

test('an extension that three only probes for is reported as absent', () => {
  expect(createRestrictedContext().getExtension('EXT_color_buffer_float')).toBeNull();
});
