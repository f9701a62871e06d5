import { useNavigation } from '@react-navigation/native';
import { MAX_LENGTH, type Sale } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ColorPicker } from '../../components/ColorPicker';
import { PillButton } from '../../components/PillButton';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useTypedText } from '../../libs/hooks/useTypedText';
import { space, TOUCH_SIZE } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { selectMark, setColor, setHidden, setNote } from '../../store/plan';
import { selectUserId } from '../../store/session/session.slice';
import { requireSignIn } from '../../store/session/session.thunks';

const NOTE_PAUSE_MS = 700;

const NoteField = ({ sale, userId }: { sale: Sale; userId: string }): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // The field also saves as it leaves, which may be because the account has changed.
  const save = (note: string): unknown =>
    dispatch(
      (_, getState) => selectUserId(getState()) === userId && dispatch(setNote(sale.id, note)),
    );
  const { text, type, commit } = useTypedText(
    useAppSelector(state => selectMark(state, sale.id).note),
    save,
    NOTE_PAUSE_MS,
  );
  return (
    <TextField
      multiline
      label={t('finding.detail.note')}
      hint={t('finding.detail.noteHint')}
      value={text}
      onChangeText={type}
      onBlur={commit}
      maxLength={MAX_LENGTH.note}
    />
  );
};

/** The user's color, note and Hide. */
export const OwnMarks = ({ sale }: { sale: Sale }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const { color, hidden } = useAppSelector(state => selectMark(state, sale.id));
  const unhide = (): unknown => dispatch(setHidden(sale.id, false));

  const hide = async (): Promise<void> => {
    if (await dispatch(setHidden(sale.id, true))) {
      dispatch(showNotice(t('finding.detail.hidden'), { label: t('common.undo'), run: unhide }));
      navigation.goBack();
    }
  };

  return (
    <Section title={t('finding.detail.yours')} gap={space.md}>
      <View>
        <View style={styles.colorHeading}>
          <AppText variant="detailStrong">{t('finding.detail.color')}</AppText>
          {color !== null && (
            <PillButton
              kind="text"
              size="compact"
              label={t('finding.detail.noColor')}
              onPress={() => dispatch(setColor(sale.id, null))}
            />
          )}
        </View>
        <ColorPicker
          label={t('finding.detail.color')}
          color={color}
          onPick={picked => dispatch(setColor(sale.id, picked))}
        />
      </View>
      {userId ? (
        <NoteField key={userId} sale={sale} userId={userId} />
      ) : (
        <PillButton
          kind="outline"
          size="compact"
          icon="note-edit-outline"
          label={t('finding.detail.noteSignIn')}
          onPress={() => dispatch(requireSignIn())}
        />
      )}
      {hidden ? (
        <Banner
          icon="eye-off-outline"
          text={t('finding.detail.hiddenNote')}
          action={{ label: t('finding.detail.unhide'), onPress: unhide }}
        />
      ) : (
        <PillButton
          kind="outline"
          size="compact"
          icon="eye-off-outline"
          label={t('finding.detail.hide')}
          onPress={hide}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  colorHeading: {
    minHeight: TOUCH_SIZE,
    marginTop: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
