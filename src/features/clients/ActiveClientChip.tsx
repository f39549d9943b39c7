import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { RouteNavigation } from '../../navigation/routes';
import { useAccountSelector } from '../../store/hooks';
import { colours, radii, sizes, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { selectIsClientMode } from '../client-mode/modeSlice';
import { toFacePhoto } from '../photos/faceRegion';
import { formatClientName } from './client';
import { ClientAvatar } from './ClientAvatar';
import { useActiveClient } from './useActiveClient';

/** Shows who is being served. For staff it leads back to that client's record. */
export function ActiveClientChip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RouteNavigation>();
  const { isCompact } = useWindowLayout();
  const isClientMode = useAccountSelector(selectIsClientMode);
  const client = useActiveClient();
  if (!client) {
    return null;
  }
  const name = formatClientName(client);
  const { front } = client.photos;
  const content = (
    <>
      <ClientAvatar client={client} photo={front && toFacePhoto(front)} size={36} />
      {!isCompact && (
        <Text variant="bodyBold" colour="label" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
    </>
  );
  if (isClientMode) {
    return (
      <View accessible role="img" aria-label={name} style={styles.chip}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('clientMode.openClient', { name })}
      isDoubleTapIgnored
      onPress={() => navigation.popTo('ClientDetail', { clientId: client.id })}
      style={[styles.chip, styles.outlined]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: 240,
    padding: 3,
  },
  outlined: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.screen,
  },
  name: { flexShrink: 1, marginLeft: spacing.sm, marginRight: spacing.md },
});
