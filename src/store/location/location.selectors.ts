import type { Fix } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';

export const selectMayLocate = ({ location: { status } }: RootState): boolean =>
  status === 'found' || status === 'noFix';

/** The zone where the phone is, wherever the user is searching. */
export const selectLocalZone = ({ location }: RootState): string =>
  location.zone?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;

export const onServerClock = ({ clock }: RootState, fix: Fix): Fix => ({
  ...fix,
  at: Math.round(fix.at + clock.offset),
});
