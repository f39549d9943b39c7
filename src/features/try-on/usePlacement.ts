import { useState } from 'react';
import { useSaveFeedback } from '../../store/useSaveFeedback';
import type { ClientPhoto } from '../photos/clientPhoto';
import { INITIAL_PLACEMENT, limitPlacement, type Placement, roundPlacement } from './placement';
import { useGetPlacementsQuery, useSavePlacementMutation } from './placementEndpoints';
import type { StoredPlacement } from './placementRepository';

export interface PlacementState {
  placement: Placement;
  /** Applies `placement`, within its limits, at once and stores it. */
  commitPlacement(placement: Placement): void;
}

export function usePlacement(
  clientId: string,
  photo: ClientPhoto | null,
  frameId: string,
): PlacementState {
  const reportSave = useSaveFeedback();
  const { data: storedPlacements = [] } = useGetPlacementsQuery(clientId);
  const [savePlacement] = useSavePlacementMutation();
  // These come first, so that the frame neither waits for a save nor jumps back after a failed one.
  const [edits, setEdits] = useState<StoredPlacement[]>([]);
  const isCurrent = (candidate: StoredPlacement): boolean =>
    candidate.clientPhotoId === photo?.id && candidate.frameId === frameId;

  function commitPlacement(placement: Placement): void {
    if (!photo) {
      return;
    }
    const limited = roundPlacement(limitPlacement(placement, photo.faceAnchors !== null));
    const edit = { ...limited, clientPhotoId: photo.id, frameId };
    setEdits(previous => [...previous.filter(candidate => !isCurrent(candidate)), edit]);
    void reportSave(savePlacement(edit));
  }

  return {
    placement: edits.find(isCurrent) ?? storedPlacements.find(isCurrent) ?? INITIAL_PLACEMENT,
    commitPlacement,
  };
}
