import { FREE_LIMITS, keywordSchema, MAX_LENGTH, PREMIUM_LIMITS } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Chip } from '../../../components/Chip';
import { PillButton } from '../../../components/PillButton';
import { TextField } from '../../../components/TextField';
import { useAttempt } from '../../../libs/hooks/useAttempt';
import { space } from '../../../libs/theme';
import { useAddAlertMutation } from '../../../services/alerts.service';
import { useAppSelector } from '../../../store/hooks';
import { selectSearchCenter, selectSearchPlace } from '../../../store/search/filters.slice';

const RADII_MI = [5, 10, FREE_LIMITS.radiusMi, 50, PREMIUM_LIMITS.radiusMi];

interface Props {
  initialKeyword: string;
  onKeywordChange(keyword: string): void;
  onSaved(): void;
}

export const AlertForm = ({ initialKeyword, onKeywordChange, onSaved }: Props): ReactElement => {
  const { t } = useTranslation();
  const center = useAppSelector(selectSearchCenter);
  const place = useAppSelector(selectSearchPlace)?.label ?? null;
  const [addAlert] = useAddAlertMutation();
  const { attempt, refuse, busy, problem } = useAttempt();
  const [keyword, setKeyword] = useState(initialKeyword);
  const [radiusMi, setRadiusMi] = useState(FREE_LIMITS.radiusMi);

  if (!center) {
    return <Banner icon="map-marker-question-outline" text={t('community.alerts.form.noCenter')} />;
  }

  const changeKeyword = (newKeyword: string): void => {
    setKeyword(newKeyword);
    onKeywordChange(newKeyword);
  };

  const submitAlert = async (): Promise<void> => {
    if (!keywordSchema.safeParse(keyword).success) {
      refuse(t('community.alerts.form.empty'));
    } else if (await attempt(() => addAlert({ keyword, radiusMi, center, place }).unwrap())) {
      changeKeyword('');
      onSaved();
    }
  };

  const radiusLabel = place
    ? t('community.alerts.form.radiusFromPlace', { place })
    : t('community.alerts.form.radiusFromHere');
  return (
    <>
      <TextField
        label={t('community.alerts.form.keyword')}
        placeholder={t('community.alerts.form.example')}
        error={problem}
        maxLength={MAX_LENGTH.keyword}
        value={keyword}
        onChangeText={changeKeyword}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      <View>
        <AppText variant="detailStrong">{radiusLabel}</AppText>
        <View role="radiogroup" aria-label={radiusLabel} style={styles.radiusOptions}>
          {RADII_MI.map(miles => (
            <Chip
              key={miles}
              label={t('common.miles', { miles })}
              selected={miles === radiusMi}
              onPress={() => setRadiusMi(miles)}
            />
          ))}
        </View>
        <AppText variant="caption" tone="muted">
          {t('community.alerts.form.elsewhere')}
        </AppText>
      </View>
      <PillButton label={t('community.alerts.form.save')} busy={busy} onPress={submitAlert} />
    </>
  );
};

const styles = StyleSheet.create({
  radiusOptions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
