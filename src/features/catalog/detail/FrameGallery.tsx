import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Frame, FrameVariant } from '../../../api/types';
import { Touchable } from '../../../components/Touchable';
import { colours, radii, spacing } from '../../../theme';
import { useWindowLayout } from '../../../theme/useWindowLayout';
import { CatalogPicture } from '../../sync/CatalogPicture';

export const STACKED_PICTURE_ASPECT_RATIO = 1.8;

interface FrameGalleryProps {
  frame: Frame;
  variant: FrameVariant;
}

/** The variant's own picture, then the frame's extra pictures, which show its first colour. */
function listPictureUrls(frame: Frame, variant: FrameVariant): string[] {
  const extraUrls = variant.id === frame.variants[0].id ? frame.imageUrls : [];
  return [...new Set([variant.imageUrl, ...extraUrls])].filter(url => url !== null);
}

export function FrameGallery({ frame, variant }: FrameGalleryProps): ReactElement {
  const { t } = useTranslation();
  const { hasTwoPanes, isCompact } = useWindowLayout();
  const [chosenUrl, setChosenUrl] = useState<string | null>(null);
  const urls = listPictureUrls(frame, variant);
  const selectedUrl = urls.find(url => url === chosenUrl) ?? urls.at(0) ?? null;
  const isVariantPicture = selectedUrl === variant.imageUrl;
  return (
    <View style={[styles.gallery, hasTwoPanes && styles.fill]}>
      <View style={[styles.picture, hasTwoPanes ? styles.fill : styles.stackedPicture]}>
        {/* The grid's cached thumbnail shows until the full picture loads, and offline. */}
        {isVariantPicture && (
          <CatalogPicture
            url={variant.thumbnailUrl}
            fit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
        <CatalogPicture
          url={selectedUrl}
          label={t('catalog.detail.picture', {
            modelName: frame.modelName,
            colourName: variant.colourName,
          })}
          fit="contain"
          placeholderIcon={isVariantPicture ? null : undefined}
          style={[styles.fill, isVariantPicture && styles.transparent]}
        />
      </View>
      {/* The strip stays for a colour with one picture, so the layout holds when colours change. */}
      {frame.imageUrls.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('catalog.detail.pictures')}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.thumbnails}
        >
          {urls.map((url, index) => (
            <Touchable
              key={url}
              role="radio"
              aria-label={t('catalog.detail.pictureNumber', {
                number: index + 1,
                count: urls.length,
              })}
              aria-checked={url === selectedUrl}
              onPress={() => setChosenUrl(url)}
              style={[styles.thumbnail, url === selectedUrl && styles.selected]}
            >
              <CatalogPicture
                url={url === variant.imageUrl ? (variant.thumbnailUrl ?? url) : url}
                fit="contain"
                style={isCompact ? styles.smallPicture : styles.mediumPicture}
              />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: spacing.md },
  fill: { flex: 1 },
  picture: { overflow: 'hidden', borderRadius: radii.xl },
  transparent: { backgroundColor: colours.transparent },
  stackedPicture: { width: '100%', aspectRatio: STACKED_PICTURE_ASPECT_RATIO },
  strip: { flexGrow: 0 },
  thumbnails: { gap: spacing.md },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colours.productBackground,
  },
  selected: { borderColor: colours.accent },
  mediumPicture: { width: 128, height: 84 },
  smallPicture: { width: 84, height: 56 },
});
