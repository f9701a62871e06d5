import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../libs/theme';

interface Props {
  /** The map's top padding. */
  top?: number;
  children: ReactNode;
}

/** The column of floating buttons at a map's top right. Place it after the map, as its sibling. */
export const MapControls = ({ top = 0, children }: Props): ReactElement => (
  <View style={[styles.column, { top: top + space.md }]}>{children}</View>
);

const styles = StyleSheet.create({
  column: { position: 'absolute', right: space.md, gap: space.md },
});
