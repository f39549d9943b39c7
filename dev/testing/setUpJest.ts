import failOnConsole from 'jest-fail-on-console';

/** FlashList sets its own state from an animation frame, which no test can wrap in act(). */
const FLASH_LIST_UPDATE = /An update to (ForwardRef\(FlashList\)|ViewHolderCollection) inside/;
/** LiteRT probes for a GPU while it loads, which can outlast the test that started the load. */
const LITERT_GPU_PROBE = /^Failed to create default WebGPU device/;

// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
failOnConsole({
  silenceMessage: message => FLASH_LIST_UPDATE.test(message) || LITERT_GPU_PROBE.test(message),
});

// Jest loads CommonJS, and three's CommonJS entry announces its deprecation in every test file.
const { emitWarning } = process;
process.emitWarning = (warning: string | Error, ...details: unknown[]): void => {
  if (!String(warning).startsWith('`require("three")` is deprecated')) {
    Reflect.apply(emitWarning, process, [warning, ...details]);
  }
};
