import type { ReactElement } from 'react';
import { Picture, type PictureProps } from '../../components/Picture';
import { useDeviceServices } from '../../platform/DeviceServices';
import { type FaceCrop, type FacePhoto, getFaceRegion } from './faceRegion';

interface FacePictureProps extends Pick<PictureProps, 'label' | 'isGreyed' | 'style'> {
  photo: FacePhoto;
  crop: FaceCrop;
}

/** A stored photo or snapshot, cropped to the face. */
export function FacePicture({
  photo,
  crop,
  style,
  ...pictureProps
}: FacePictureProps): ReactElement {
  const { files } = useDeviceServices();
  return (
    <Picture
      {...pictureProps}
      uri={files.getUri(photo.filePath)}
      region={getFaceRegion(photo, crop)}
      placeholderIcon="person-outline"
      style={[{ aspectRatio: crop.aspectRatio }, style]}
    />
  );
}
