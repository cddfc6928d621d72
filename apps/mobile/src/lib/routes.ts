import type { NavigatorScreenParams } from '@react-navigation/native';

/* eslint-disable @typescript-eslint/no-empty-object-type, @typescript-eslint/no-namespace */

/** Each area adds its screens to these in its own `screens.ts`. */
export interface TabParams {}
export interface StackParams {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

export type TabRoutes = { [Name in keyof TabParams]: TabParams[Name] };
export type StackRoutes = { [Name in keyof StackParams]: StackParams[Name] };
export type Routes = TabRoutes & StackRoutes;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export interface ScreenDefinition {
  /** Its URL. Parameters that the path does not name go in the query string, as text. */
  path: string;
  /** The sidebar row that is lit while it shows, if not its own. */
  under?: keyof Routes;
}
export type Screens = Partial<Record<keyof Routes, ScreenDefinition>>;
