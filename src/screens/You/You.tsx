import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddSaleRows } from '../../components/AddSaleRows';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { AccountCard } from './AccountCard';

export const You = (): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('common.tabs.You')} isTab scrolls>
      <AccountCard />
      <Section title={t('account.you.shopping')}>
        <Row
          icon="shoe-print"
          label={t('account.you.hunts')}
          hint={t('account.you.huntsHint')}
          onPress={() => navigation.navigate('Hunts')}
        />
        <Row
          icon="palette-outline"
          label={t('finding.keywords.title')}
          hint={t('account.you.keywordsHint')}
          onPress={() => navigation.navigate('Keywords')}
        />
      </Section>
      <Section title={t('account.you.selling')}>
        <Row
          icon="storefront-outline"
          label={t('account.you.listings')}
          hint={t('account.you.listingsHint')}
          onPress={() => navigation.navigate('MyListings')}
        />
        <AddSaleRows />
      </Section>
    </Screen>
  );
};
