import { accountsApi } from '@rollbook/core/accounts/api';

export const access = [{ endpoint: accountsApi.profile, own: true }];
