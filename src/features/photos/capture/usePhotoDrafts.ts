import { useEffect, useRef, useState } from 'react';
import { useDeviceServices } from '../../../platform/DeviceServices';
import type { PhotoAngle } from '../clientPhoto';
import type { Markers } from '../markers/markers';
import { createPhotoDraft, discardTemporaryFile, type PhotoDraft } from './photoDraft';

interface PhotoDrafts {
  drafts: Record<PhotoAngle, PhotoDraft | null>;
  /** Rejects when `originalUri` cannot be encoded. */
  addDraft(angle: PhotoAngle, originalUri: string): Promise<void>;
  removeDraft(draft: PhotoDraft): void;
  setMarkers(draft: PhotoDraft, markers: Markers): void;
}

/** The unsaved photos of a screen. Their temporary files are removed when it unmounts. */
export function usePhotoDrafts(): PhotoDrafts {
  const services = useDeviceServices();
  const [drafts, setDrafts] = useState<PhotoDrafts['drafts']>({ front: null, side: null });
  /** Null after unmounting, when a draft that is still being encoded has no owner. */
  const temporaryUris = useRef<Set<string> | null>(null);

  useEffect(() => {
    const uris = new Set<string>();
    temporaryUris.current = uris;
    return () => {
      temporaryUris.current = null;
      uris.forEach(uri => void discardTemporaryFile(services, uri));
    };
  }, [services]);

  function setDraft(angle: PhotoAngle, draft: PhotoDraft | null): void {
    setDrafts(current => ({ ...current, [angle]: draft }));
  }

  return {
    drafts,
    async addDraft(angle, originalUri) {
      const draft = await createPhotoDraft(services, originalUri, angle);
      if (temporaryUris.current) {
        temporaryUris.current.add(draft.uri);
        setDraft(angle, draft);
      } else {
        await discardTemporaryFile(services, draft.uri);
      }
    },
    removeDraft({ angle, uri }) {
      setDraft(angle, null);
      temporaryUris.current?.delete(uri);
      void discardTemporaryFile(services, uri);
    },
    setMarkers: (draft, markers) => setDraft(draft.angle, { ...draft, markers }),
  };
}
