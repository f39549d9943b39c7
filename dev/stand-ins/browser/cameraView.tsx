import { type CSSProperties, type ReactElement, useImperativeHandle, useState } from 'react';
import type { CameraViewComponent, CameraViewProps } from '../../../src/platform/media';
import { colours, fontFamilies, radii, sizes, spacing } from '../../../src/theme';
import { OTHER_ANGLE, type PortraitName } from '../portraits';
import type { VirtualDisk } from '../VirtualDisk';
import { drawImage, saveTemporaryJpeg } from './images';
import { readSwitch } from './switches';
import { useWebcam } from './useWebcam';

type CameraSource = PortraitName | 'webcam';

const SOURCE_LABELS: Record<CameraSource, string> = {
  'woman-front': 'Woman, front',
  'woman-side': 'Woman, side',
  'man-front': 'Man, front',
  'man-side': 'Man, side',
  webcam: 'Webcam',
};

function getPortraitUrl(name: PortraitName): string {
  return new URL(`../../portraits/${name}.jpg`, import.meta.url).href;
}

/** Shows a sample portrait or the webcam. Each photo switches a portrait to its other angle. */
export function createBrowserCameraView(disk: VirtualDisk): CameraViewComponent {
  // The app unmounts the view between two photos.
  let nextSource: CameraSource = 'woman-front';

  return function BrowserCameraView(props: CameraViewProps): ReactElement {
    const { ref, facing, isActive, onReady, onError } = props;
    const [source, setSource] = useState(nextSource);
    const [wasActive, setWasActive] = useState(isActive);
    if (isActive !== wasActive) {
      setWasActive(isActive);
      setSource(nextSource);
    }

    const videoRef = useWebcam(isActive && source === 'webcam' ? facing : null, error => {
      selectSource('woman-front');
      onError(error);
    });

    function selectSource(selectedSource: CameraSource): void {
      nextSource = selectedSource;
      setSource(selectedSource);
    }

    function reportStart(): void {
      if (readSwitch('cameraFault') === 'start') {
        onError(new Error('cameraFault is "start"'));
      } else {
        onReady();
      }
    }

    async function takePhoto(): Promise<string> {
      if (readSwitch('cameraFault') === 'capture') {
        throw new Error('cameraFault is "capture"');
      }
      if (source !== 'webcam') {
        nextSource = OTHER_ANGLE[source];
        return disk.createTemporaryFile(await disk.readUri(getPortraitUrl(source)));
      }
      const video = videoRef.current;
      if (!video?.videoWidth) {
        throw new Error('The webcam has no picture');
      }
      const { canvas } = drawImage(video, video.videoWidth, video.videoHeight);
      return saveTemporaryJpeg(disk, canvas, 0.95);
    }

    useImperativeHandle(ref, () => ({ takePhoto }));

    return (
      <div style={styles.backdrop}>
        {isActive && source === 'webcam' && (
          <video ref={videoRef} autoPlay muted onPlaying={reportStart} style={styles.video} />
        )}
        {isActive && source !== 'webcam' && (
          <img
            key={facing}
            alt=""
            src={getPortraitUrl(source)}
            onLoad={reportStart}
            style={styles.portrait}
          />
        )}
        <select
          aria-label="Preview camera source"
          value={source}
          onChange={event => selectSource(event.target.value as CameraSource)}
          style={styles.picker}
        >
          {Object.entries(SOURCE_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </div>
    );
  };
}

const styles = {
  video: { width: '100%', height: '100%', objectFit: 'cover' },
  // A portrait fills the height: in a landscape window its backdrop colour fills the sides.
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', background: '#E2DEDA' },
  portrait: { position: 'absolute', left: '50%', height: '100%', translate: '-50%' },
  picker: {
    position: 'absolute',
    zIndex: 1,
    top: 84,
    left: spacing.md,
    height: sizes.touchTarget,
    paddingInline: spacing.md,
    border: 0,
    borderRadius: radii.pill,
    background: colours.darkOverlay,
    color: colours.inverseText,
    fontFamily: fontFamilies.regular,
    fontSize: 13,
  },
} satisfies Record<string, CSSProperties>;
