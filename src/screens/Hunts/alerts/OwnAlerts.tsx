import type { Alert, AlertList } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useMutationNotice } from '../../../libs/hooks/useMutationNotice';
import {
  useAddAlertMutation,
  useDeleteAlertMutation,
  useSetAlertsByEmailMutation,
} from '../../../services/alerts.service';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/session.slice';

type Props = Pick<AlertList, 'alerts' | 'byEmail'>;

export const OwnAlerts = ({ alerts, byEmail }: Props): ReactElement => {
  const { t } = useTranslation();
  const email = useAppSelector(selectUser)?.email;
  const notifyResult = useMutationNotice();
  const [addAlert] = useAddAlertMutation();
  const [deleteAlert] = useDeleteAlertMutation();
  const [setAlertsByEmail] = useSetAlertsByEmailMutation();

  const deleteWithUndo = ({ id, ...alert }: Alert): Promise<void> =>
    notifyResult(deleteAlert(id), {
      text: t('community.alerts.deleted'),
      action: { label: t('common.undo'), run: () => notifyResult(addAlert(alert)) },
    });

  const formatArea = ({ radiusMi: miles, place }: Alert): string =>
    place
      ? t('community.alerts.nearPlace', { miles, place })
      : t('community.alerts.nearPosition', { miles });

  return (
    <Section title={t('community.alerts.title')}>
      {alerts.map(alert => (
        <Row
          key={alert.id}
          icon="bell-outline"
          label={alert.keyword}
          hint={formatArea(alert)}
          end={
            <IconButton
              icon="trash-can-outline"
              tone="muted"
              label={t('community.alerts.delete', { keyword: alert.keyword })}
              onPress={() => deleteWithUndo(alert)}
            />
          }
        />
      ))}
      {email ? (
        <SwitchRow
          label={t('community.alerts.byEmail')}
          hint={email}
          on={byEmail}
          onChange={isEnabled => notifyResult(setAlertsByEmail(isEnabled))}
        />
      ) : (
        <Row tone="muted" label={t('community.alerts.noEmail')} />
      )}
    </Section>
  );
};
