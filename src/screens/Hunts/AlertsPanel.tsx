import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { LockedState } from '../../components/states/LockedState';
import { QueryView } from '../../components/states/QueryView';
import { space } from '../../libs/theme';
import { useGetAlertsQuery } from '../../services/alerts.service';
import { useAppSelector } from '../../store/hooks';
import { selectIsPremium } from '../../store/session/session.slice';
import { AlertForm } from './alerts/AlertForm';
import { AlertMatches } from './alerts/AlertMatches';
import { OwnAlerts } from './alerts/OwnAlerts';

const UnlockedAlerts = (): ReactElement => {
  const { t } = useTranslation();
  const alertsQuery = useGetAlertsQuery();
  const [isFormOpen, setIsFormOpen] = useState(false);
  // Held here, so that closing the sheet keeps the typed keyword.
  const [draftKeyword, setDraftKeyword] = useState('');
  const openForm = (): void => setIsFormOpen(true);
  const closeForm = (): void => setIsFormOpen(false);
  return (
    <>
      <QueryView query={alertsQuery}>
        {({ alerts, byEmail, matches, truncated }) =>
          alerts.length === 0 ? (
            <EmptyState
              icon="bell-outline"
              title={t('community.alerts.emptyTitle')}
              hint={t('community.alerts.emptyHint')}
            >
              <PillButton label={t('community.alerts.add')} onPress={openForm} />
            </EmptyState>
          ) : (
            <>
              <OwnAlerts alerts={alerts} byEmail={byEmail} />
              <PillButton
                kind="outline"
                icon="plus"
                label={t('community.alerts.add')}
                onPress={openForm}
              />
              <AlertMatches matches={matches} truncated={truncated} />
            </>
          )
        }
      </QueryView>
      {isFormOpen && (
        <Sheet title={t('community.alerts.form.title')} onClose={closeForm}>
          <AlertForm
            initialKeyword={draftKeyword}
            onKeywordChange={setDraftKeyword}
            onSaved={closeForm}
          />
        </Sheet>
      )}
    </>
  );
};

export const AlertsPanel = (): ReactElement => (
  <ScrollView contentContainerStyle={styles.content}>
    {useAppSelector(selectIsPremium) ? <UnlockedAlerts /> : <LockedState feature="alerts" />}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
});
