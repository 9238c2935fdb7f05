import { directoryApi } from '@rollbook/core/child-search/api';

export const access = [{ endpoint: directoryApi.list, role: 'staff', own: true }];
