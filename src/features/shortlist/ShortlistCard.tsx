import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import type { ShortlistItem } from './shortlistItem';
import { ShortlistPicture } from './ShortlistPicture';

const CARD_PICTURE_ASPECT_RATIO = 6 / 5;

interface ShortlistCardProps {
  item: ShortlistItem;
  onPress(): void;
}

export function ShortlistCard({ item, onPress }: ShortlistCardProps): ReactElement {
  const { t } = useTranslation();
  const { modelName, colourName, sizeLabel, snapshot, favourite, unavailableReason } = item;
  const detail = snapshot?.angle === 'side' ? t('shortlist.sideView') : sizeLabel;
  const unavailableLabel = unavailableReason && t(`shortlist.unavailable.${unavailableReason}`);
  const labelParts = [modelName, colourName, unavailableLabel ?? detail];
  if (favourite) {
    labelParts.push(t('shortlist.favourite'));
  }
  return (
    <Touchable aria-label={labelParts.join(', ')} onPress={onPress} style={styles.fill}>
      <Card style={styles.fill}>
        <ShortlistPicture item={item} aspectRatio={CARD_PICTURE_ASPECT_RATIO} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text
              variant="subheading"
              colour={unavailableLabel ? 'secondaryText' : 'text'}
              numberOfLines={1}
              style={styles.title}
            >
              {modelName}
            </Text>
            {favourite && <Icon name="heart" colour="favourite" />}
          </View>
          {unavailableLabel ? (
            <Tag label={unavailableLabel} tone="warning" style={styles.tag} />
          ) : (
            <Text variant="caption" colour="secondaryText" numberOfLines={2}>
              {colourName} · {detail}
            </Text>
          )}
          {snapshot && !unavailableLabel && (
            <Text variant="caption" colour="secondaryText" numberOfLines={2}>
              {snapshot.scaleLabel}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  texts: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  tag: { alignSelf: 'flex-start' },
});
