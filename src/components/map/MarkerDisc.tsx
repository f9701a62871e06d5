import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { mapColors, radius, type Swatch, typography } from '../../libs/theme';
import { Icon, type IconName } from '../Icon';

/** The square that every marker fills, so that even a small disc is easy to tap. */
export const MARKER_SIZE = 48;

interface Props {
  swatch: Swatch;
  diameter: number;
  /** A ring of the color with the map showing through. */
  hollow?: boolean;
  /** A rounded square, so that a cluster's count can't be mistaken for a stop number. */
  squared?: boolean;
  icon?: IconName;
  text?: string;
  /** A dot at the top right. */
  dot?: string;
}

export const MarkerDisc = ({
  swatch,
  diameter,
  hollow,
  squared,
  icon,
  text,
  dot,
}: Props): ReactElement => {
  const ink = hollow ? mapColors.darkRing : swatch.ink;
  const center = hollow
    ? [styles.hollow, { borderColor: swatch.fill }, (icon || text !== undefined) && styles.backed]
    : { backgroundColor: swatch.fill };
  return (
    <View style={styles.square}>
      <View
        style={[
          styles.darkRing,
          { width: diameter, height: diameter },
          squared && styles.squaredOuter,
        ]}
      >
        <View style={[styles.lightRing, squared && styles.squaredMiddle]}>
          <View style={[styles.center, center, squared && styles.squaredInner]}>
            {icon && <Icon name={icon} size={Math.round(diameter / 2)} color={ink} />}
            {text !== undefined && (
              <Text allowFontScaling={false} style={[styles.text, { color: ink }]}>
                {text}
              </Text>
            )}
          </View>
        </View>
      </View>
      {dot !== undefined && (
        <View style={[styles.darkRing, styles.dot]}>
          <View style={[styles.lightRing, { backgroundColor: dot }]} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  square: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  darkRing: { borderWidth: 1, borderRadius: radius.pill, borderColor: mapColors.darkRing },
  lightRing: {
    flex: 1,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: mapColors.lightRing,
  },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  squaredOuter: { borderRadius: 13 },
  squaredMiddle: { borderRadius: 12 },
  squaredInner: { borderRadius: 10 },
  hollow: { borderWidth: 5 },
  backed: { backgroundColor: mapColors.lightRing },
  text: { ...typography.tag, fontSize: 15, lineHeight: 18 },
  dot: { position: 'absolute', top: 0, right: 0, width: 20, height: 20 },
});
