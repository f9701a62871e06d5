import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationAppRow } from '../../components/directions/NavigationAppRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { useOpenLink } from '../../libs/hooks/useOpenLink';
import { useServiceInfoQuery } from '../../services/account.service';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showNotice } from '../../store/notice.thunks';
import { selectSignedIn } from '../../store/session/session.slice';
import { deleteAccount } from '../../store/session/session.thunks';

export const MoreSection = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const signedIn = useAppSelector(selectSignedIn);
  const contactEmail = useServiceInfoQuery().data?.contactEmail;
  const [deleting, setDeleting] = useState(false);

  const deleteAndTell = async (): Promise<void> => {
    await dispatch(deleteAccount());
    dispatch(showNotice(t('account.settings.deleted')));
  };

  return (
    <Section title={t('account.settings.more')}>
      <NavigationAppRow />
      <Row
        label={t('account.settings.import')}
        hint={t('account.settings.importHint')}
        onPress={() => navigation.navigate('ImportToken')}
      />
      {signedIn && (
        <Row
          label={t('account.settings.blocked')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      )}
      {contactEmail !== undefined && (
        <Row
          role="link"
          label={t('account.settings.contact')}
          hint={contactEmail}
          onPress={() => openLink(`mailto:${contactEmail}`)}
        />
      )}
      {signedIn && (
        <Row tone="error" label={t('account.settings.delete')} onPress={() => setDeleting(true)} />
      )}
      {deleting && (
        <ConfirmSheet
          destructive
          title={t('account.settings.deleteTitle')}
          text={t('account.settings.deleteText')}
          confirmLabel={t('account.settings.deleteConfirm')}
          onConfirm={deleteAndTell}
          onClose={() => setDeleting(false)}
        />
      )}
    </Section>
  );
};
