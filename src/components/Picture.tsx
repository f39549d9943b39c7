import { type ReactElement, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colours } from '../theme';
import { Icon, type IconName } from './Icon';

/** A part of an image, as fractions of the image's width and height. */
export interface ImageRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface PictureProps {
  /** Null shows the placeholder. */
  uri: string | null;
  /** The accessible name. Omit it for a decorative picture. */
  label?: string;
  fit?: 'contain' | 'cover';
  /** Fills the view with this part of the image. It must have the view's aspect ratio. */
  region?: ImageRegion;
  /** Null leaves the placeholder blank, as while loading. */
  placeholderIcon?: IconName | null;
  isGreyed?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getRegionStyle({ left, top, width, height }: ImageRegion): ViewStyle {
  return {
    position: 'absolute',
    left: `${(-100 * left) / width}%`,
    top: `${(-100 * top) / height}%`,
    width: `${100 / width}%`,
    height: `${100 / height}%`,
  };
}

/** The app's one image component. It shows a placeholder for a missing or unreadable file. */
export function Picture({
  uri,
  label,
  fit = 'cover',
  region,
  placeholderIcon = 'image-outline',
  isGreyed = false,
  style,
}: PictureProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasImage = uri !== null && uri !== failedUri;
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, isGreyed && styles.greyed, style]}
    >
      {hasImage && (
        <View aria-hidden style={region ? getRegionStyle(region) : StyleSheet.absoluteFill}>
          <Image
            source={{ uri }}
            resizeMode={fit}
            fadeDuration={0}
            onError={() => setFailedUri(uri)}
            style={styles.image}
          />
        </View>
      )}
      {!hasImage && placeholderIcon && (
        <Icon name={placeholderIcon} size={32} colour="accentDecorative" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.productBackground,
  },
  // iOS ignores the grayscale filter, so the opacity alone must read as greyed.
  greyed: { opacity: 0.45, filter: 'grayscale(1)' },
  image: { width: '100%', height: '100%' },
});
