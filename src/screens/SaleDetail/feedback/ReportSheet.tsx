import { type Post, REPORT_REASONS, type ReportReason } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useAttempt } from '../../../libs/hooks/useAttempt';
import { useReportPostMutation } from '../../../services/feedback.service';
import { useAppDispatch } from '../../../store/hooks';
import { showNotice } from '../../../store/notice.thunks';

interface Props {
  post: Post;
  onClose(): void;
}

export const ReportSheet = ({ post, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reportPost] = useReportPostMutation();
  const { attempt, busy, problem } = useAttempt();
  const [reason, setReason] = useState<ReportReason>();
  const title = t(`community.report.title.${post.kind}`);

  const submitReport = async (): Promise<void> => {
    if (reason && (await attempt(() => reportPost({ ...post, reason }).unwrap()))) {
      onClose();
      dispatch(showNotice(t('community.report.sent')));
    }
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {REPORT_REASONS.map(option => (
          <ChoiceRow
            key={option}
            label={t(`community.report.reasons.${option}`)}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {problem !== undefined && <Banner look="error" icon="alert-circle-outline" text={problem} />}
      <PillButton
        label={t('community.report.send')}
        disabled={!reason}
        busy={busy}
        onPress={submitReport}
      />
    </Sheet>
  );
};
