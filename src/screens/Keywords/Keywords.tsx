import { findKeyword, keywordSchema, MAX_KEYWORDS, MAX_LENGTH } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { TextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { keywordAdded, selectKeywords } from '../../store/keywords/keywords.slice';
import { selectOnline } from '../../store/phone/phone.slice';
import { requirePremium } from '../../store/premium/purchase.thunks';
import { selectIsPremium } from '../../store/session/session.slice';
import { KeywordRow } from './KeywordRow';

export const Keywords = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const keywords = useAppSelector(selectKeywords);
  const premium = useAppSelector(selectIsPremium);
  const online = useAppSelector(selectOnline);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();

  const add = (): void => {
    const keyword = keywordSchema.safeParse(text).data;
    if (!keyword) {
      setProblem(t('finding.keywords.missing'));
    } else if (findKeyword(keywords, keyword)) {
      setProblem(t('finding.keywords.repeated'));
    } else if (keywords.length >= MAX_KEYWORDS) {
      setProblem(t('finding.keywords.full', { count: MAX_KEYWORDS }));
    } else {
      dispatch(keywordAdded(keyword));
      setText('');
      setProblem(undefined);
    }
  };

  return (
    <Screen title={t('finding.keywords.title')} scrolls>
      <TextField
        label={t('finding.keywords.field')}
        placeholder={t('finding.keywords.example')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={add}
        error={problem}
        maxLength={MAX_LENGTH.keyword}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <PillButton icon="plus" label={t('finding.keywords.add')} onPress={add} />
      {keywords.length === 0 ? (
        <EmptyState
          icon="palette-outline"
          title={t('finding.keywords.empty')}
          hint={t('finding.keywords.emptyHint')}
        />
      ) : (
        <>
          <View>
            {keywords.map((entry, index) => (
              <KeywordRow key={entry.keyword} {...entry} index={index} />
            ))}
          </View>
          <AppText variant="detail" tone="muted">
            {t('finding.keywords.order')}
          </AppText>
        </>
      )}
      {!premium && (
        <Banner
          icon="lock-outline"
          text={t('finding.keywords.notKept')}
          action={{
            label: t('common.seePremium'),
            onPress: () => dispatch(requirePremium('keywords')),
          }}
        />
      )}
      {premium && !online && (
        <Banner icon="cloud-off-outline" text={t('finding.keywords.offline')} />
      )}
    </Screen>
  );
};
