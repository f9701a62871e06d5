import type { Sale } from '@saturhaul/domain';

export const SaleFeedback = (_props: { sale: Sale }): null => null;
