import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../libs/theme';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** Puts the children in a scroll view with the form gutter and gaps between them. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page under a top bar, clear of the system's bars and the keyboard. */
export const Screen = ({
  scrolls,
  scrollRef,
  footer,
  children,
  ...topBar
}: Props): ReactElement => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top }, !topBar.isTab && { paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <TopBar {...topBar} />
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.lg, padding: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
