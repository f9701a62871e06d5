import { HISTORY_LISTS } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { LockedState } from '../../components/states/LockedState';
import { SignInState } from '../../components/states/SignInState';
import { TextTabs } from '../../components/TextTabs';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium, selectSignedIn } from '../../store/session/session.slice';
import { AlertsPanel } from './AlertsPanel';
import { HistoryPanel } from './HistoryPanel';
import { TotalsPanel } from './TotalsPanel';

const TABS = ['totals', ...HISTORY_LISTS, 'alerts'] as const;
type Tab = (typeof TABS)[number];

const Panel = ({ tab }: { tab: Tab }): ReactElement => {
  const { t } = useTranslation();
  const signedIn = useAppSelector(selectSignedIn);
  const premium = useAppSelector(selectIsPremium);
  if (tab === 'alerts') {
    return <AlertsPanel />;
  }
  if (tab !== 'totals') {
    return premium ? <HistoryPanel list={tab} /> : <LockedState feature="history" />;
  }
  return signedIn ? (
    <TotalsPanel />
  ) : (
    <SignInState
      icon="map-marker-path"
      title={t('hunts.signIn.title')}
      hint={t('hunts.signIn.hint')}
    />
  );
};

export const Hunts = (): ReactElement => {
  const { t } = useTranslation();
  const premium = useAppSelector(selectIsPremium);
  const [tab, setTab] = useState<Tab>('totals');
  const tabs = TABS.map(key => ({
    key,
    label: t(`hunts.tabs.${key}`),
    locked: key !== 'totals' && !premium,
  }));
  return (
    <Screen title={t('hunts.title')}>
      <TextTabs<Tab> tabs={tabs} selected={tab} onSelect={setTab} />
      <Panel key={tab} tab={tab} />
    </Screen>
  );
};
