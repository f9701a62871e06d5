import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useContext, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../libs/hooks/useAndroidBack';
import { space, themedStyles, TOUCH_SIZE } from '../../libs/theme';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { InSheetContext, OpenSheetsContext } from './sheetContexts';
import { SheetSurface } from './SheetSurface';

interface Props {
  title: string;
  onClose(): void;
  /** A large centered title. */
  headline?: boolean;
  /** Leaves what is behind undimmed, so that a choice can be seen taking effect. */
  clear?: boolean;
  /** Drawn through a portal, so keep the state of text fields in a component inside. */
  children: ReactNode;
}

/** A modal sheet, open for as long as it is mounted. */
export const Sheet = ({ title, onClose, headline, clear, children }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const id = useId();
  const [openIds, setOpenIds] = useContext(OpenSheetsContext);
  // Sign in is a screen, so sheets make way for it and keep what was typed in them.
  const setAside = useAppSelector(state => state.signInPrompt.open);
  const isTopmost = !setAside && openIds.at(-1) === id;

  useEffect(() => {
    Keyboard.dismiss();
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(other => other !== id));
  }, [id, setOpenIds]);

  useAndroidBack(isTopmost, onClose);

  return (
    <Portal name={id}>
      <View
        key={id}
        role="dialog"
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.dialog, setAside && styles.setAside]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, !clear && styles.scrim]}
        />
        <SheetSurface topInset={top + space.sm} keyboardBlurBehavior="restore" onClose={onClose}>
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: bottom + space.xl }]}>
              <View style={styles.header}>
                <AppText
                  variant={headline ? 'headline' : 'section'}
                  role="heading"
                  style={[styles.title, headline && styles.headline]}
                >
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={() => onClose()} />
              </View>
              <InSheetContext value>{children}</InSheetContext>
            </View>
          </BottomSheetScrollView>
        </SheetSurface>
      </View>
    </Portal>
  );
};

const useStyles = themedStyles(colors => ({
  dialog: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, overflow: 'hidden' },
  setAside: { opacity: 0, zIndex: -1, pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  content: { gap: space.md, paddingHorizontal: space.xl },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  title: { flex: 1 },
  headline: { marginLeft: TOUCH_SIZE - space.md, textAlign: 'center' },
}));
