import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSignedIn, selectUser, signedOut } from '../../store/session/session.slice';
import { requireSignIn } from '../../store/session/session.thunks';

export const AccountSection = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const signedIn = useAppSelector(selectSignedIn);
  const [confirming, setConfirming] = useState(false);
  return (
    <Section title={t('account.settings.account')}>
      {user && (
        <Row
          label={user.email}
          hint={t(signedIn ? 'account.settings.signedIn' : 'account.signIn.lapsed')}
        />
      )}
      {!signedIn && (
        <Row
          label={t('common.signIn')}
          hint={t('account.settings.guestHint')}
          onPress={() => dispatch(requireSignIn())}
        />
      )}
      {user && <Row label={t('account.settings.signOut')} onPress={() => setConfirming(true)} />}
      {confirming && (
        <ConfirmSheet
          title={t('account.settings.signOutTitle')}
          text={t('account.settings.signOutText')}
          confirmLabel={t('account.settings.signOut')}
          onConfirm={() => dispatch(signedOut())}
          onClose={() => setConfirming(false)}
        />
      )}
    </Section>
  );
};
