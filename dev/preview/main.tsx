/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createBrowserServices } from '../stand-ins/createBrowserServices';
import { API_PATH } from './apiPath';

const TAB_LOCK_NOTICE_DELAY_MS = 1000;

const root = createRoot(document.getElementById('root') as HTMLElement);

/** Two tabs would each hold a copy of the database and overwrite each other's saves. */
function acquireTabLock(): Promise<void> {
  const noticeTimer = setTimeout(
    () => root.render(<p className="notice">Panto is open in another tab. Close it to go on.</p>),
    TAB_LOCK_NOTICE_DELAY_MS,
  );
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('panto-preview', () => {
        clearTimeout(noticeTimer);
        resolve();
        // The lock is held until the page unloads.
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}

async function startPreview(): Promise<void> {
  await acquireTabLock();
  const [services] = await Promise.all([
    createBrowserServices(location.origin + API_PATH),
    // On a tablet the fonts are installed, so they are there for the first layout and offline.
    ...[...document.fonts].map(font => font.load()),
  ]);
  root.render(<App services={services} />);
}

startPreview().catch(reportError);
