import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { QueryView } from '../../components/states/QueryView';
import { SignInState } from '../../components/states/SignInState';
import { useDevice } from '../../device/DeviceContext';
import { useOpenLink } from '../../libs/hooks/useOpenLink';
import { space } from '../../libs/theme';
import { useGetImportTokenQuery } from '../../services/selling.service';
import { useAppSelector } from '../../store/hooks';
import { selectSignedIn, selectUserId } from '../../store/session/session.slice';
import type { ScreenProps } from '../../types/navigation.types';
import { IMPORT_PATH, TokenPanel } from './TokenPanel';

export const ImportToken = ({ navigation }: ScreenProps<'ImportToken'>): ReactElement => {
  const { t } = useTranslation();
  const { baseURL } = useDevice().http;
  const openLink = useOpenLink();
  const isSignedIn = useAppSelector(selectSignedIn);
  const userId = useAppSelector(selectUserId);
  const query = useGetImportTokenQuery(undefined, { skip: !isSignedIn });

  return (
    <Screen title={t('selling.import.title')} scrolls>
      {isSignedIn ? (
        <Section title={t('selling.import.token')} gap={space.md}>
          <AppText tone="muted">{t('selling.import.tokenHint')}</AppText>
          <QueryView query={query}>
            {({ createdAt }) => <TokenPanel key={userId} createdAt={createdAt} />}
          </QueryView>
        </Section>
      ) : (
        <SignInState
          icon="table-arrow-up"
          title={t('selling.import.signIn')}
          hint={t('selling.import.signInHint')}
        />
      )}
      <Section title={t('selling.import.how')}>
        <Row
          role="link"
          icon="monitor"
          label={t('selling.import.open')}
          hint={baseURL + IMPORT_PATH}
          onPress={() => openLink(IMPORT_PATH)}
        />
        <Row icon="table" label={t('selling.import.rows')} hint={t('selling.import.rowsHint')} />
        <Row
          icon="playlist-check"
          label={t('selling.import.review')}
          hint={t('selling.import.reviewHint')}
        />
        <Row
          icon="map-marker-question-outline"
          label={t('selling.import.pins')}
          hint={t('selling.import.pinsHint')}
          onPress={() => navigation.navigate('NeedsPin')}
        />
      </Section>
    </Screen>
  );
};
