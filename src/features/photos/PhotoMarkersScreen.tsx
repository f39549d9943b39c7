import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LoadFailure, StateMessage } from '../../components/StateMessage';
import type { RouteProps } from '../../navigation/routes';
import { colours, radii } from '../../theme';
import { StoredMarkerEditor } from './markers/StoredMarkerEditor';
import { useGetClientPhotosQuery } from './photoEndpoints';
import { PhotoScreenLayout } from './PhotoScreenLayout';

export function PhotoMarkersScreen({
  navigation,
  route,
}: RouteProps<'PhotoMarkers'>): ReactElement {
  const { clientId, angle } = route.params;
  const { t } = useTranslation();
  const { data: photos, isError, refetch } = useGetClientPhotosQuery(clientId);
  const photo = photos?.[angle];
  const header = {
    title: t(`photos.angles.${angle}`),
    subtitle: t('photos.markers.title'),
    onClose: navigation.goBack,
  };

  return (
    <PhotoScreenLayout header={header}>
      {photo ? (
        <StoredMarkerEditor key={photo.id} storedPhoto={photo} onClose={navigation.goBack} />
      ) : (
        <View style={[styles.message, (isError || photos) && styles.card]}>
          {isError && <LoadFailure onRetry={refetch} />}
          {!isError && !photos && (
            <ActivityIndicator aria-label={t('common.loading')} color={colours.inverseText} />
          )}
          {!isError && photos && (
            <StateMessage icon="image-outline" title={t('photos.markers.missingTitle')}>
              <Button label={t('common.back')} variant="tinted" onPress={navigation.goBack} />
            </StateMessage>
          )}
        </View>
      )}
    </PhotoScreenLayout>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center' },
  card: { borderRadius: radii.lg, backgroundColor: colours.screen },
});
