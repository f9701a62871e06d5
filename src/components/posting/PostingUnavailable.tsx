import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectSignedIn } from '../../store/session/session.slice';
import { Screen } from '../Screen';
import { EmptyState } from '../states/EmptyState';
import { QueryView } from '../states/QueryView';
import { SignInState } from '../states/SignInState';

interface Props extends Pick<ComponentProps<typeof QueryView>, 'query'> {
  title: string;
}

/** Rendered instead of the form while `query` is loading or failed, or the user is not the owner. */
export const PostingUnavailable = ({ title, query }: Props): ReactElement => {
  const { t } = useTranslation();
  const notOwnerState = {
    icon: 'pencil-lock-outline',
    title: t('selling.form.notOwner'),
    hint: t('selling.form.notOwnerHint'),
  } as const;
  return (
    <Screen title={title} scrolls>
      {useAppSelector(selectSignedIn) ? (
        <QueryView query={query}>{() => <EmptyState {...notOwnerState} />}</QueryView>
      ) : (
        <SignInState {...notOwnerState} />
      )}
    </Screen>
  );
};
