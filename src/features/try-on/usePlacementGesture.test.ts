import { renderHook } from '@testing-library/react-native';
import { INITIAL_PLACEMENT } from './placement';
import { usePlacementGesture } from './usePlacementGesture';

/** One point of the pane is one millimetre of the photo. */
function buildTryOn() {
  return {
    picture: {
      photo: { pose: { camera: { pixelsPerMm: 1 }, hasMarkers: true } },
      region: { width: 800 },
      placement: INITIAL_PLACEMENT,
    },
    paneSize: { width: 800 },
    sceneRef: { current: { previewPlacement: jest.fn() } },
    commitPlacement: jest.fn(),
  };
}

function renderGesture(tryOn) {
  const { result, rerender } = renderHook(usePlacementGesture, { initialProps: tryOn });
  const [pan, pinch] = result.current.toGestureArray().map(gesture => gesture.handlers);
  return { pan, pinch, rerender };
}

test('a drag is previewed and not stored while it lasts', () => {
  const tryOn = buildTryOn();
  const { pan } = renderGesture(tryOn);

  pan.onChange({ changeX: 2, changeY: 5 });

  expect(tryOn.sceneRef.current.previewPlacement).toHaveBeenCalledWith(
    expect.objectContaining({ offsetX: 2, offsetY: -5 }),
  );
  expect(tryOn.commitPlacement).not.toHaveBeenCalled();
});

test('a pinch and a drag at the same time are stored as one placement', () => {
  const tryOn = buildTryOn();
  const { pan, pinch } = renderGesture(tryOn);

  pinch.onChange({ scaleChange: 1.12 });
  pinch.onEnd();
  pan.onChange({ changeX: 2, changeY: 0 });
  pan.onEnd();

  expect(tryOn.commitPlacement).toHaveBeenLastCalledWith(
    expect.objectContaining({ offsetX: 2, scale: 1.12 }),
  );
});

test('a drag on one frame is not stored for a frame that replaces it', () => {
  const nextTryOn = buildTryOn();
  const { pan, rerender } = renderGesture(buildTryOn());
  pan.onChange({ changeX: 20, changeY: 0 });

  rerender(nextTryOn);
  pan.onEnd();

  expect(nextTryOn.commitPlacement).not.toHaveBeenCalled();
});

test('a drag that continues on the next frame starts from the placement of that frame', () => {
  const nextTryOn = buildTryOn();
  const { pan, rerender } = renderGesture(buildTryOn());
  pan.onChange({ changeX: 20, changeY: 0 });

  rerender(nextTryOn);
  pan.onChange({ changeX: 1, changeY: 0 });
  pan.onEnd();

  expect(nextTryOn.commitPlacement).toHaveBeenCalledWith(expect.objectContaining({ offsetX: 1 }));
});
