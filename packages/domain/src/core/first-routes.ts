/** The routes that the app calls to show Home. Each area's endpoint adds its schemas to one of these. */
export const FIRST_ROUTES = {
  refresh: { method: 'POST', path: '/auth/refresh', access: 'public' },
  logout: { method: 'POST', path: '/auth/logout', access: 'public' },
  account: { method: 'GET', path: '/account', access: 'user', topics: ['seller'] },
  home: {
    method: 'GET',
    path: '/home',
    access: 'member',
    topics: ['seller', 'products', 'stock', 'orders', 'returns', 'payments', 'threads', 'notifications'],
  },
  image: { method: 'GET', path: '/media/:id', access: 'member' },
} as const;
