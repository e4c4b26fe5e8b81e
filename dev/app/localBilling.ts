import type { User } from '@stemlark/domain/auth';
import type { Api } from '../../src/services/api/api';
import type { Billing } from '../../src/services/services';

/** Stands in for a store: the dev server grants the plan and takes no money. */
export function localBilling(api: Api): Billing {
  return {
    async getStatus() {
      const user = await api.request<User>({ url: '/me' });
      return { active: user.subscriptionActive, expiresAt: user.subscriptionExpiresAt };
    },
    purchase: () => api.request({ method: 'POST', url: '/dev/purchase' }),
    restore: () => api.request({ method: 'POST', url: '/dev/restore' }),
  };
}
