// What three needs and React Native lacks. index.js imports this module before three.

// three's CommonJS entry, which @react-three/fiber loads, calls this Node function on import.
process.emitWarning = () => {};

// `WebGLRenderer` creates registries to forget resources that are collected without `dispose()`.
// Panto disposes its own, and the language never promises that a registry calls back.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
};
