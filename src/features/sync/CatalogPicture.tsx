import { type ReactElement, useEffect, useState } from 'react';
import { Picture, type PictureProps } from '../../components/Picture';
import { useDeviceServices } from '../../platform/DeviceServices';
import { useAccountSelector } from '../../store/hooks';
import { useFileCache } from './useFileCache';

interface CatalogPictureProps extends Omit<PictureProps, 'uri'> {
  /** A server-relative file URL. Null shows the placeholder. */
  url: string | null;
}

/**
 * A catalog picture from the file cache. It downloads while mounted and tries again after each
 * successful sync. An `isGreyed` picture belongs to a hidden supplier, so it never downloads.
 */
export function CatalogPicture({ url, ...pictureProps }: CatalogPictureProps): ReactElement {
  const { isGreyed, placeholderIcon } = pictureProps;
  const { files } = useDeviceServices();
  const fileCache = useFileCache();
  const completedSyncCount = useAccountSelector(state => state.sync.completedSyncCount);
  // It names its url because a recycled list cell keeps the state of the previous one.
  const [lastAttempt, setLastAttempt] = useState<{ url: string } | null>(null);
  const path = url && fileCache.peekFile(url);

  useEffect(() => {
    if (url === null) {
      return undefined;
    }
    if (path) {
      fileCache.recordView(url);
      return undefined;
    }
    const controller = new AbortController();
    const endAttempt = (): void => {
      if (!controller.signal.aborted) {
        setLastAttempt({ url });
      }
    };
    const attempt = isGreyed
      ? fileCache.findFile(url)
      : fileCache.ensureFile(url, 'onScreen', controller.signal);
    attempt.then(endAttempt, endAttempt);
    return () => controller.abort();
  }, [fileCache, url, path, isGreyed, completedSyncCount]);

  const isLoading = url !== null && lastAttempt?.url !== url && !path;
  return (
    <Picture
      {...pictureProps}
      uri={path ? files.getUri(path) : null}
      placeholderIcon={isLoading ? null : placeholderIcon}
    />
  );
}
