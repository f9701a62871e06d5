import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW, radius, space, themedStyles } from '../../libs/theme';

export const SHEET_HANDLE_HEIGHT = 16;
const SLIDE = { duration: 220 };

// The library's own handle and background announce themselves in English, as sliders.
const Handle = (): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
};

const Background = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, useStyles().background]} />
);

/** A bottom sheet in the app's look, as tall as its content, that a downward swipe closes. */
export const SheetSurface = (props: BottomSheetProps): ReactElement => (
  <BottomSheet
    enablePanDownToClose
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    animationConfigs={SLIDE}
    handleComponent={Handle}
    backgroundComponent={Background}
    {...props}
  />
);

const useStyles = themedStyles(colors => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', paddingTop: space.sm },
  grip: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
