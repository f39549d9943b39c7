import { createElement, type ReactElement } from 'react';
import { Texture } from 'three';
import type { GraphicsService } from '../../../src/platform/graphics';
import type { VirtualDisk } from '../VirtualDisk';
import { getPortraitUri } from './disk';

function InertCanvas(): ReactElement {
  return createElement('Canvas', { testID: 'gl-canvas' });
}

/** Node has no GL context, so the canvas never mounts its scene. The end-to-end tests draw it. */
export function createInertGraphics(disk: VirtualDisk): GraphicsService {
  return {
    Canvas: InertCanvas,
    loadTexture: async () => new Texture(),
    decodeTexture: async () => new Texture(),
    captureSnapshot: async () =>
      disk.createTemporaryFile(await disk.readUri(getPortraitUri('woman-front'))),
  };
}
