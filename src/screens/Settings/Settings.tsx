import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../components/LegalLinks';
import { Screen } from '../../components/Screen';
import { AccountSection } from './AccountSection';
import { MapStyleSection } from './MapStyleSection';
import { MoreSection } from './MoreSection';
import { PlanSection } from './PlanSection';
import { UnlistedSection } from './UnlistedSection';

export const Settings = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.settings')} scrolls>
      <AccountSection />
      <PlanSection />
      <MapStyleSection />
      <UnlistedSection />
      <MoreSection />
      <LegalLinks />
    </Screen>
  );
};
