import { type RefObject, useMemo, useRef, useState } from 'react';
import type { FrameVariant } from '../../api/types';
import type { CatalogFrame } from '../catalog/catalogFrame';
import type { ClientRecord } from '../clients/client';
import type { ClientPhoto, PhotoAngle } from '../photos/clientPhoto';
import type { LoadedFrame } from './model/createFrameLoader';
import { getViewRegion, type PhotoRegion, type Size } from './pose/viewRegion';
import type { TryOnPicture } from './scene/TryOnRenderer';
import type { SceneHandle } from './scene/TryOnScene';
import { getSizeLabel, type SizeLabel } from './sizeLabel';
import { findProblem, type TryOnProblem } from './tryOnProblem';
import { useLoadedFrame } from './useLoadedFrame';
import { type PlacementState, usePlacement } from './usePlacement';
import { usePosedPhotos } from './usePosedPhotos';

/** Everything that the stage and the controls of Try-On share. */
export interface TryOnState extends PlacementState {
  client: ClientRecord;
  angle: PhotoAngle;
  setAngle(angle: PhotoAngle): void;
  photo: ClientPhoto | null;
  paneSize: Size | null;
  setPaneSize(size: Size): void;
  /** The part of `photo` that the pane shows. */
  region: PhotoRegion | null;
  /** The frame on screen, which is the previous one while the next loads. */
  shownFrame: LoadedFrame | null;
  picture: TryOnPicture | null;
  sizeLabel: SizeLabel | null;
  isLoading: boolean;
  problem: TryOnProblem | null;
  sceneRef: RefObject<SceneHandle | null>;
  reportGraphicsFailure(): void;
}

export function useTryOn(
  client: ClientRecord,
  frame: CatalogFrame,
  variant: FrameVariant,
): TryOnState {
  const sceneRef = useRef<SceneHandle>(null);
  const [chosenAngle, setAngle] = useState<PhotoAngle>('front');
  const [paneSize, setPaneSize] = useState<Size | null>(null);
  const [hasGraphicsFailed, setHasGraphicsFailed] = useState(false);
  const angle = client.photos[chosenAngle] ? chosenAngle : 'front';
  const photo = client.photos[angle];
  const { pose, posedPhoto, isUnreadable } = usePosedPhotos(client)[angle];
  const loadedFrame = useLoadedFrame(frame, variant);

  const problem = findProblem({
    hasModel: frame.modelUrl !== null,
    hasPhoto: photo !== null,
    isPhotoUnreadable: isUnreadable,
    hasGraphicsFailed,
    modelError: loadedFrame.error,
  });
  const shownFrame = problem ? null : loadedFrame.value;
  const placementState = usePlacement(client.id, photo, (shownFrame?.frame ?? frame).id);
  const { placement } = placementState;

  const region = useMemo(
    () =>
      photo &&
      pose &&
      paneSize &&
      getViewRegion(pose, { width: photo.widthPx, height: photo.heightPx }, paneSize),
    [photo, pose, paneSize],
  );
  const picture = useMemo(
    () => posedPhoto && region && { photo: posedPhoto, frame: shownFrame, placement, region },
    [posedPhoto, shownFrame, placement, region],
  );

  return {
    ...placementState,
    client,
    angle,
    setAngle,
    photo,
    paneSize,
    setPaneSize,
    region,
    shownFrame,
    picture,
    sizeLabel: pose && shownFrame && getSizeLabel(pose.scaleSource, client.pdMm, placement.scale),
    isLoading: !problem && (loadedFrame.isLoading || !posedPhoto),
    problem,
    sceneRef,
    reportGraphicsFailure: () => setHasGraphicsFailed(true),
  };
}
