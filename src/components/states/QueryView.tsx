import type { ReactNode } from 'react';
import { isTemporary, toFailure } from '../../services/failure.service';
import { FailureState } from './FailureState';
import { LoadingState } from './LoadingState';

interface Props<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** The loading, offline and error states of a query. Loaded data outlasts a passing fault. */
export const QueryView = <Data,>({ query, children }: Props<Data>): ReactNode => {
  const { currentData, error, isFetching, refetch } = query;
  const failure = error && !isFetching ? toFailure(error) : null;
  if (currentData !== undefined && (!failure || isTemporary(failure))) {
    return children(currentData);
  }
  return failure ? <FailureState error={failure} onRetry={refetch} /> : <LoadingState />;
};
