import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FacePicture } from '../photos/FacePicture';
import { CatalogPicture } from '../sync/CatalogPicture';
import type { ShortlistItem } from './shortlistItem';

/** The pupils lie closer together on a side photo, and the temple must fit too. */
const CROP_WIDTHS_IN_EYE_DISTANCES = { front: 4.2, side: 6.4 };

interface ShortlistPictureProps {
  item: ShortlistItem;
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
}

/** The item's snapshot, or else the product picture of its colour. */
export function ShortlistPicture({
  item: { snapshot, thumbnailUrl, unavailableReason },
  aspectRatio,
  style,
}: ShortlistPictureProps): ReactElement {
  const isGreyed = unavailableReason !== null;
  if (!snapshot) {
    return (
      <CatalogPicture
        url={thumbnailUrl}
        fit="contain"
        isGreyed={isGreyed}
        style={[{ aspectRatio }, style]}
      />
    );
  }
  return (
    <FacePicture
      photo={snapshot}
      crop={{ aspectRatio, widthInEyeDistances: CROP_WIDTHS_IN_EYE_DISTANCES[snapshot.angle] }}
      isGreyed={isGreyed}
      style={style}
    />
  );
}
