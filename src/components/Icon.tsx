import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { type Tone, usePalette } from '../libs/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** A map color, in place of a tone. */
  color?: string;
}

/** Decoration: the control around it carries the label. */
export const Icon = ({ name, size = 24, tone = 'text', color }: Props): ReactElement => {
  const palette = usePalette();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
};
