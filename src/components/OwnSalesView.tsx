import type { OwnSale } from '@saturhaul/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnSalesQuery } from '../services/sales.service';
import { useAppSelector } from '../store/hooks';
import { selectSignedIn } from '../store/session/session.slice';
import { QueryView } from './states/QueryView';
import { SignInState } from './states/SignInState';

interface Props {
  children(sales: OwnSale[]): ReactNode;
}

/** Loads the user's own sales, or asks a guest to sign in. */
export const OwnSalesView = ({ children }: Props): ReactElement => {
  const { t } = useTranslation();
  const isSignedIn = useAppSelector(selectSignedIn);
  const query = useOwnSalesQuery(undefined, { skip: !isSignedIn });
  return isSignedIn ? (
    <QueryView query={query}>{children}</QueryView>
  ) : (
    <SignInState
      icon="storefront-outline"
      title={t('selling.listings.signIn')}
      hint={t('selling.listings.signInHint')}
    />
  );
};
