import type { authApi, sellerApi } from '@seller-console/domain/accounts';
import { FIRST_ROUTES } from '@seller-console/domain/core';
import type { homeApi } from '@seller-console/domain/home';
import type { mediaApi } from '@seller-console/domain/media';

/** These endpoints with their types but not their schemas, which a call does not need and the start cannot afford. */
export const firstApi = FIRST_ROUTES as {
  refresh: typeof authApi.refresh;
  logout: typeof authApi.logout;
  account: typeof sellerApi.account;
  home: typeof homeApi.get;
  image: typeof mediaApi.get;
};
