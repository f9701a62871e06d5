import type { Block } from '@saturhaul/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useMutationNotice } from '../../libs/hooks/useMutationNotice';
import { formatFullDate } from '../../libs/utils/format.utils';
import { useDeleteBlockMutation, useGetBlocksQuery } from '../../services/feedback.service';

const BlockRow = ({ id, kind, excerpt, createdAt }: Block): ReactElement => {
  const { t } = useTranslation();
  const notifyResult = useMutationNotice();
  const [deleteBlock, { isLoading }] = useDeleteBlockMutation();
  return (
    <Row
      label={t('community.blocked.quote', { excerpt })}
      hint={t(`community.blocked.kinds.${kind}`, { date: formatFullDate(createdAt) })}
      end={
        <PillButton
          kind="outline"
          size="compact"
          label={t('community.blocked.unblock')}
          spokenLabel={t('community.blocked.unblockAuthor', { excerpt })}
          busy={isLoading}
          onPress={() => notifyResult(deleteBlock(id), { text: t('community.blocked.unblocked') })}
        />
      }
    />
  );
};

export const BlockedPeople = (): ReactElement => {
  const { t } = useTranslation();
  const blocksQuery = useGetBlocksQuery();
  return (
    <Screen scrolls title={t('community.blocked.title')}>
      <QueryView query={blocksQuery}>
        {blocks =>
          blocks.length === 0 ? (
            <EmptyState
              icon="account-check-outline"
              title={t('community.blocked.emptyTitle')}
              hint={t('community.blocked.emptyHint')}
            />
          ) : (
            <>
              <AppText tone="muted">{t('community.blocked.intro')}</AppText>
              <View>
                {blocks.map(block => (
                  <BlockRow key={block.id} {...block} />
                ))}
              </View>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
};
