import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, radius, space, themedStyles } from '../libs/theme';
import type { NoticeBoard } from '../services/notice.service';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const READING_MS = 5_000;
const DECIDING_MS = 8_000;
const ABOVE_TAB_BAR_AND_MAIN_BUTTON = 144;

export const NoticeToast = ({ board }: { board: NoticeBoard }): ReactNode => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const notice = useSyncExternalStore(board.subscribe, board.current);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.text);
      const timer = setTimeout(() => board.show(null), notice.action ? DECIDING_MS : READING_MS);
      return () => clearTimeout(timer);
    }
  }, [board, notice]);

  if (!notice) {
    return null;
  }
  const { text, action } = notice;
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        role="status"
        style={[
          styles.toast,
          !action && styles.untouchable,
          { marginBottom: bottom + ABOVE_TAB_BAR_AND_MAIN_BUTTON },
        ]}
      >
        <AppText tone="onMain" style={styles.text}>
          {text}
        </AppText>
        {action && (
          <Tappable
            style={styles.action}
            onPress={() => {
              board.show(null);
              action.run();
            }}
          >
            <AppText variant="title" tone="onMain" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.main,
    boxShadow: FLOATING_SHADOW,
  },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: space.lg, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
