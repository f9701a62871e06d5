import { MAX_LENGTH } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useTypedText } from '../../../libs/hooks/useTypedText';
import {
  radius,
  space,
  themedStyles,
  TOUCH_SIZE,
  typography,
  usePalette,
} from '../../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { filtersChanged } from '../../../store/search/filters.slice';

const PAUSE_MS = 300;

export const KeywordBox = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { text, type, commit } = useTypedText(
    useAppSelector(state => state.filters.typedKeyword),
    typedKeyword => dispatch(filtersChanged({ typedKeyword })),
    PAUSE_MS,
  );
  return (
    <View style={styles.box}>
      <Icon name="magnify" size={20} tone="muted" />
      <TextInput
        aria-label={t('finding.filters.keyword')}
        placeholder={t('finding.filters.keywordExample')}
        placeholderTextColor={usePalette().muted}
        value={text}
        onChangeText={type}
        onSubmitEditing={commit}
        maxLength={MAX_LENGTH.keyword}
        maxFontSizeMultiplier={1.4}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('finding.filters.clearKeyword')}
          onPress={() => type('')}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.label,
    flex: 1,
    minWidth: 0,
    height: TOUCH_SIZE,
    paddingHorizontal: 6,
    color: colors.text,
  },
}));
