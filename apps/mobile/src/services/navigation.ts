import {
  createNavigationContainerRef,
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { Routes, StackRoutes, TabRoutes } from '@/lib/routes';

export const navigationRef = createNavigationContainerRef<StackRoutes>();

export const TAB_NAMES = ['Home', 'Products', 'Orders', 'Inbox'] as const satisfies (keyof TabRoutes)[];

export function isTab(name: string): boolean {
  return (TAB_NAMES as readonly string[]).includes(name);
}

type Destination<Name extends keyof Routes> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

function recordOf(params: object = {}): string | undefined {
  const { id, productId } = params as Partial<Record<string, string>>;
  return id ?? productId;
}

/** Opens any screen, tab or not, from anywhere. */
export function open<Name extends keyof Routes>(...[name, params]: Destination<Name>): void {
  const current = navigationRef.getCurrentRoute();
  // Navigating would swap the record under the screen, and Back would no longer lead to it.
  if (!isTab(name) && current?.name === name && recordOf(current.params) !== recordOf(params))
    return navigationRef.dispatch(StackActions.push(name, params));
  navigationRef.dispatch({
    type: 'NAVIGATE',
    payload: isTab(name) ? { name: 'Tabs', params: { screen: name, params }, pop: true } : { name, params },
  });
}

/** Like `open`, but Back skips the current screen. */
export function replaceWith<Name extends keyof StackRoutes>(...[name, params]: Destination<Name>): void {
  navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else open('Home');
}

/** The screen's parameters. They come from the URL, so treat them as a user's input. */
export function useParams<Name extends keyof Routes>(): NonNullable<Routes[Name]> {
  return (useRoute().params ?? {}) as NonNullable<Routes[Name]>;
}

/** Changes the current screen's parameters, and so its URL. */
export function useSetParams<Name extends keyof Routes>(): (params: Partial<Routes[Name]>) => void {
  return useNavigation().setParams as (params: Partial<Routes[Name]>) => void;
}
