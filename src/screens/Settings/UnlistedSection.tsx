import { DWELL_HOURS, DWELL_MINUTES, UNLISTED_MODES, type UnlistedMode } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ChoiceRow } from '../../components/ChoiceRow';
import type { IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { useDevice } from '../../device/DeviceContext';
import { radius, space, themedStyles } from '../../libs/theme';
import { formatClockTime } from '../../libs/utils/format.utils';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFellBack, selectUnlistedMode } from '../../store/unlisted/unlisted.slice';
import { chooseUnlistedMode } from '../../store/unlisted/unlisted.thunks';

const ICONS: Record<UnlistedMode, IconName> = {
  off: 'map-marker-off-outline',
  foreground: 'cellphone-marker',
  background: 'radar',
};

export const UnlistedSection = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useDevice();
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectUnlistedMode);
  const fellBack = useAppSelector(selectFellBack);
  const locationDenied = useAppSelector(state => state.location.status === 'denied');
  const obstacle = locationDenied ? 'locationDenied' : fellBack && 'backgroundDenied';
  const rule = {
    ...DWELL_MINUTES,
    start: formatClockTime(DWELL_HOURS.start),
    end: formatClockTime(DWELL_HOURS.end),
  };

  return (
    <Section title={t('unlisted.title')} gap={space.md}>
      <AppText variant="detail" tone="muted">
        {t('unlisted.intro')}
      </AppText>
      <View role="radiogroup" aria-label={t('unlisted.title')}>
        {UNLISTED_MODES.map(choice => (
          <ChoiceRow
            key={choice}
            icon={ICONS[choice]}
            label={t(`unlisted.modes.${choice}.label`)}
            hint={t(`unlisted.modes.${choice}.hint`)}
            selected={choice === mode}
            onPress={() => dispatch(chooseUnlistedMode(choice))}
          />
        ))}
      </View>
      {obstacle && mode !== 'off' && (
        <Banner
          icon="map-marker-alert-outline"
          title={t(`unlisted.${obstacle}.title`)}
          text={t(`unlisted.${obstacle}.text`)}
          action={{ label: t('unlisted.openSettings'), onPress: () => links.openSystemSettings() }}
        />
      )}
      <View style={styles.account}>
        {(['sent', 'kept'] as const).map(topic => (
          <View key={topic}>
            <AppText variant="detailStrong">{t(`unlisted.${topic}.title`)}</AppText>
            <AppText variant="detail" tone="muted">
              {t(`unlisted.${topic}.text`, rule)}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
};

const useStyles = themedStyles(colors => ({
  account: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
