import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { StateMessage } from '../../components/StateMessage';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RouteNavigation } from '../../navigation/routes';
import { useSaveFeedback } from '../../store/useSaveFeedback';
import { colours, radii, spacing } from '../../theme';
import type { ClientPhoto } from '../photos/clientPhoto';
import { FacePicture } from '../photos/FacePicture';
import { toFacePhoto } from '../photos/faceRegion';
import { useDeletePhotosMutation } from '../photos/photoEndpoints';
import type { ClientRecord } from './client';

const THUMBNAIL_CROP = { aspectRatio: 3 / 4, widthInEyeDistances: 6.4 };

function PhotoThumbnail({ photo }: { photo: ClientPhoto }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const { clientId, angle } = photo;
  const angleLabel = t(`clients.detail.angles.${angle}`);
  return (
    <Touchable
      aria-label={t('clients.detail.adjustMarkers', { angle: angleLabel })}
      onPress={() => navigation.navigate('PhotoMarkers', { clientId, angle })}
      style={styles.thumbnail}
    >
      <FacePicture photo={toFacePhoto(photo)} crop={THUMBNAIL_CROP} />
      <Tag label={angleLabel} tone="light" style={styles.angleTag} />
      <View style={styles.markerBadge}>
        <Icon name="locate-outline" size={16} />
      </View>
    </Touchable>
  );
}

export function ClientPhotosCard({ client }: { client: ClientRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const reportSave = useSaveFeedback();
  const [deletePhotos] = useDeletePhotosMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { front, side } = client.photos;

  function confirmDeletion(): void {
    setIsConfirming(false);
    void reportSave(deletePhotos(client.id), t('clients.detail.photosDeleted'));
  }

  return (
    <Card style={styles.card}>
      {front ? (
        <View style={styles.row}>
          <PhotoThumbnail photo={front} />
          {side ? (
            <PhotoThumbnail photo={side} />
          ) : (
            <View style={[styles.thumbnail, styles.missingPhoto]}>
              <Icon name="person-outline" size={28} colour="accentDecorative" />
              <Text variant="caption" colour="secondaryText">
                {t('clients.detail.noSidePhoto')}
              </Text>
            </View>
          )}
        </View>
      ) : (
        <StateMessage
          icon="camera-outline"
          title={t('clients.noPhotos')}
          message={t('clients.detail.noPhotosMessage')}
        />
      )}
      <View style={[styles.row, styles.actions]}>
        <Button
          label={t('clients.detail.capture')}
          icon="camera-outline"
          variant="tinted"
          onPress={() => navigation.navigate('PhotoCapture', { clientId: client.id })}
          style={styles.captureButton}
        />
        {front && (
          <IconButton
            icon="trash-outline"
            label={t('clients.detail.deletePhotos')}
            colour="secondaryText"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </View>
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('clients.detail.deletePhotosTitle')}
          message={t('clients.detail.deletePhotosMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  actions: { alignItems: 'center' },
  captureButton: { flex: 1 },
  thumbnail: { flex: 1, overflow: 'hidden', borderRadius: radii.md },
  missingPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: colours.productBackground,
  },
  angleTag: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  markerBadge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colours.screen,
  },
});
