import { MaterialIcons } from '@react-native-vector-icons/material-icons/static';
import type { ComponentProps } from 'react';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, color, size = 22 }: Props) {
  return <MaterialIcons aria-hidden name={name} color={color} size={size} />;
}
