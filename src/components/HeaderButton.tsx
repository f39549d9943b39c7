import type { ReactElement } from 'react';
import { useWindowLayout } from '../theme/useWindowLayout';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

/** An outlined button that shrinks to its icon at phone width. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  const { isCompact } = useWindowLayout();
  return isCompact ? <IconButton {...props} /> : <Button {...props} variant="outlined" />;
}
