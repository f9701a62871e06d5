import type { Post } from '@saturhaul/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/Row';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useBlockAuthorMutation } from '../../../services/feedback.service';
import { useAppDispatch } from '../../../store/hooks';
import { showNotice } from '../../../store/notice.thunks';
import { ReportSheet } from './ReportSheet';

interface Props {
  post: Post;
  onBlocked?(): void;
  onClose(): void;
}

export const ReportOrBlockSheet = ({ post, onBlocked, onClose }: Props): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [blockAuthor] = useBlockAuthorMutation();
  const [selectedAction, setSelectedAction] = useState<'report' | 'block'>();
  const blockTitle = t(`community.block.title.${post.kind}`);

  const submitBlock = async (): Promise<void> => {
    await blockAuthor(post).unwrap();
    dispatch(showNotice(t('community.block.done')));
    onBlocked?.();
  };

  if (selectedAction === 'report') {
    return <ReportSheet post={post} onClose={onClose} />;
  }
  if (selectedAction === 'block') {
    return (
      <ConfirmSheet
        destructive
        title={blockTitle}
        text={t('community.block.text')}
        confirmLabel={t('community.block.confirm')}
        onConfirm={submitBlock}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t('community.reportOrBlock.title')} onClose={onClose}>
      <View>
        <Row
          icon="flag-outline"
          label={t(`community.report.title.${post.kind}`)}
          hint={t('community.report.hint')}
          onPress={() => setSelectedAction('report')}
        />
        <Row
          icon="account-cancel-outline"
          label={blockTitle}
          hint={t('community.block.hint')}
          onPress={() => setSelectedAction('block')}
        />
      </View>
    </Sheet>
  );
};
