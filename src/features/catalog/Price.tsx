import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { Frame, FrameVariant } from '../../api/types';
import { Text } from '../../components/Text';
import type { TextVariant } from '../../theme';
import { useStoreCurrency } from '../settings/retailerEndpoints';
import { formatPrice } from './priceText';

interface PriceProps {
  frame: Frame;
  /** The chosen colour. Without it the frame's lowest price is shown. */
  variant?: FrameVariant;
  textVariant?: TextVariant;
  style?: StyleProp<TextStyle>;
}

export function Price({
  frame,
  variant,
  textVariant = 'subheading',
  style,
}: PriceProps): ReactElement {
  const storeCurrency = useStoreCurrency();
  const hasPrice = (variant ?? frame).priceMinor !== null;
  return (
    <Text variant={hasPrice ? textVariant : 'captionBold'} colour="accent" style={style}>
      {formatPrice(frame, variant, storeCurrency)}
    </Text>
  );
}
