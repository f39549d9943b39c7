const engineRegistry = globalThis.FinalizationRegistry;

function loadPolyfills() {
  jest.isolateModules(() => require('./polyfills'));
}

afterEach(() => {
  globalThis.FinalizationRegistry = engineRegistry;
});

describe('polyfills', () => {
  it('provides the FinalizationRegistry that three uses when the engine has none', () => {
    Reflect.deleteProperty(globalThis, 'FinalizationRegistry');
    const geometry = {};

    loadPolyfills();
    const registry = new FinalizationRegistry(jest.fn());
    registry.register(geometry, 1, geometry);

    expect(registry.unregister(geometry)).toBe(false);
  });

  it("keeps the engine's own FinalizationRegistry", () => {
    loadPolyfills();

    expect(globalThis.FinalizationRegistry).toBe(engineRegistry);
  });
});
