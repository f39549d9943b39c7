import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Icon, type IconName } from '../../../components/Icon';
import { IconRow } from '../../../components/IconRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { SortOrder } from '../catalogFilter';

const SORT_OPTIONS: { order: SortOrder; icon: IconName }[] = [
  { order: 'name', icon: 'text-outline' },
  { order: 'price', icon: 'pricetag-outline' },
  { order: 'bestFit', icon: 'eye-outline' },
];

interface SortDialogProps {
  selectedOrder: SortOrder;
  hasClientPd: boolean;
  onSelect(order: SortOrder): void;
  onDismiss(): void;
}

export function SortDialog({
  selectedOrder,
  hasClientPd,
  onSelect,
  onDismiss,
}: SortDialogProps): ReactElement {
  const { t } = useTranslation();
  const title = t('catalog.sort.title');
  return (
    <Dialog label={title} onDismiss={onDismiss}>
      <Text role="heading" variant="heading" isCentred>
        {title}
      </Text>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {SORT_OPTIONS.map(({ order, icon }) => {
            const isSelected = order === selectedOrder;
            const isDisabled = order === 'bestFit' && !hasClientPd;
            return (
              <Touchable
                key={order}
                role="radio"
                aria-checked={isSelected}
                disabled={isDisabled}
                feedback="dim"
                onPress={() => onSelect(order)}
                style={isDisabled && styles.disabled}
              >
                <IconRow
                  icon={icon}
                  title={t(`catalog.sort.${order}`)}
                  description={
                    isDisabled ? t('catalog.sort.needsPd') : t(`catalog.sort.descriptions.${order}`)
                  }
                  trailing={
                    isSelected && <Icon name="checkmark-circle" size={24} colour="accent" />
                  }
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </View>
      <Button label={t('common.cancel')} variant="outlined" onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.6 },
});
