import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/IconDisc';
import { PillButton } from '../../components/PillButton';
import { usePlanSummary } from '../../libs/hooks/usePlanSummary';
import { radius, space, themedStyles } from '../../libs/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { requirePremium } from '../../store/premium/purchase.thunks';
import { selectIsPremium, selectSignedIn, selectUser } from '../../store/session/session.slice';
import { requireSignIn } from '../../store/session/session.thunks';

export const AccountCard = (): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const signedIn = useAppSelector(selectSignedIn);
  const premium = useAppSelector(selectIsPremium);
  const plan = usePlanSummary();
  const signInHint = t(user ? 'account.signIn.lapsed' : 'account.you.guestHint');
  return (
    <View style={styles.card}>
      <View style={styles.person}>
        <IconDisc icon={premium ? 'crown-outline' : 'account-outline'} size={56} />
        <View style={styles.words}>
          <AppText variant="title" numberOfLines={2}>
            {user?.email ?? t('account.you.guestTitle')}
          </AppText>
          <AppText variant="detail" tone={premium ? 'accentText' : 'muted'}>
            {signedIn ? plan.name : signInHint}
          </AppText>
        </View>
      </View>
      {!signedIn && (
        <PillButton label={t('common.signIn')} onPress={() => dispatch(requireSignIn())} />
      )}
      {signedIn && !premium && (
        <PillButton
          kind="buy"
          label={t('common.seePremium')}
          onPress={() => dispatch(requirePremium('bundle'))}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
}));
