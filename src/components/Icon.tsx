import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { type ColourName, colours } from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, colour = 'label' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={colours[colour]} />;
}
