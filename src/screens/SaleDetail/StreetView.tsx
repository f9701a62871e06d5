import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Photo } from '../../components/Photo';
import { Section } from '../../components/Section';
import { radius } from '../../libs/theme';
import { toFailure } from '../../services/failure.service';
import { useStreetViewQuery } from '../../services/sales.service';

export const StreetView = ({ saleId }: { saleId: string }): ReactElement => {
  const { t } = useTranslation();
  const { currentData, error, refetch } = useStreetViewQuery(saleId);

  const content = (): ReactElement => {
    if (error && toFailure(error).status === 404) {
      return <AppText tone="muted">{t('finding.detail.noStreetView')}</AppText>;
    }
    if (currentData) {
      return (
        <Photo
          url={currentData.url}
          label={t('finding.detail.streetViewPhoto')}
          style={styles.photo}
        />
      );
    }
    return error ? (
      <Banner
        icon="image-off-outline"
        text={t('finding.detail.streetViewFailed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <AppText tone="muted">{t('common.loading')}</AppText>
    );
  };

  return <Section title={t('finding.detail.streetView')}>{content()}</Section>;
};

const styles = StyleSheet.create({ photo: { height: 200, borderRadius: radius.card } });
