import { chromium } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';
import { findChromium } from '../../chromium';
import type { PictureRequest } from './pictureRequest';

export interface Studio {
  renderJpeg: (request: PictureRequest) => Promise<Buffer>;
  close: () => Promise<void>;
}

async function bundlePage(): Promise<string> {
  const { build } = await import('vite');
  const result = await build({
    configFile: false,
    logLevel: 'error',
    build: { write: false, lib: { entry: path.join(__dirname, 'page.ts'), formats: ['es'] } },
  });
  const [bundle] = [result].flat().filter(item => 'output' in item);
  return bundle.output[0].code;
}

/** Starts a headless Chromium that renders product pictures. */
export async function openStudio(): Promise<Studio> {
  const content = await bundlePage();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.addScriptTag({ content, type: 'module' });
  await page.waitForFunction(() => 'renderProductPicture' in globalThis);
  return {
    renderJpeg: async request => {
      const dataUrl = await page.evaluate(
        pageRequest => globalThis.renderProductPicture(pageRequest),
        request,
      );
      return sharp(Buffer.from(dataUrl.split(',')[1], 'base64'))
        .resize(request.width, request.height)
        .jpeg({ quality: 85, chromaSubsampling: '4:4:4', mozjpeg: true })
        .toBuffer();
    },
    close: () => browser.close(),
  };
}
