import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PlaceholderBlock, PlaceholderGroup } from '../../components/Placeholder';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatRecentDay } from '../../locales/dates';
import { radii, spacing } from '../../theme';
import { useWindowLayout } from '../../theme/useWindowLayout';
import { formatClientName, formatClientReference } from './client';
import { ClientAvatar } from './ClientAvatar';
import type { ClientSummary } from './clientSearch';

const AVATAR_SIZE = 48;
const PLACEHOLDER_ROW_COUNT = 6;
/** Indexed by photo count. */
const PHOTO_STATUS_KEYS = [
  'clients.noPhotos',
  'clients.frontPhotoOnly',
  'clients.photosReady',
] as const;

interface ClientListRowProps {
  client: ClientSummary;
  onPress(): void;
}

export function ClientListRow({ client, onPress }: ClientListRowProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useWindowLayout();
  const { referenceNumber, phone, shortlistCount, photoCount } = client;
  return (
    <Touchable feedback="dim" onPress={onPress} style={[styles.row, isCompact && styles.compact]}>
      <ClientAvatar client={client} photo={client.frontPhoto} size={AVATAR_SIZE} />
      <View style={styles.names}>
        <Text variant="subheading" numberOfLines={1}>
          {formatClientName(client)}
        </Text>
        <Text variant="caption" colour="secondaryText" numberOfLines={1}>
          {[formatClientReference(referenceNumber), phone].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {!isCompact && shortlistCount > 0 && (
        <Tag icon="bookmark-outline" label={t('clients.shortlisted', { count: shortlistCount })} />
      )}
      {!isCompact && (
        <View style={styles.photoStatus}>
          <Icon name={photoCount ? 'camera' : 'camera-outline'} size={16} colour="secondaryText" />
          <Text variant="caption" colour="secondaryText">
            {t(PHOTO_STATUS_KEYS[photoCount])}
          </Text>
        </View>
      )}
      <Text variant="caption" colour="secondaryText" style={!isCompact && styles.visit}>
        {formatRecentDay(new Date(client.lastVisitAt))}
      </Text>
      <Icon name="chevron-forward" size={18} colour="secondaryText" />
    </Touchable>
  );
}

export function ClientListPlaceholder(): ReactElement {
  return (
    <PlaceholderGroup>
      {Array.from({ length: PLACEHOLDER_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <PlaceholderBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
          <View style={[styles.names, styles.placeholderNames]}>
            <PlaceholderBlock width={180} height={16} />
            <PlaceholderBlock width={120} height={12} />
          </View>
        </View>
      ))}
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 20,
    paddingVertical: 14,
  },
  compact: { gap: spacing.md, paddingHorizontal: spacing.md },
  names: { flex: 1, gap: 2 },
  placeholderNames: { gap: spacing.sm },
  photoStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minWidth: 124 },
  visit: { minWidth: 84, textAlign: 'right' },
});
