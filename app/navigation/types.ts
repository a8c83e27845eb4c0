import type { ComponentType } from 'react';

/** A feature's screens by route name. Each `routes.ts` exports one, with the type of its params. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes]: ComponentType<{ route: { params: Routes[Name] } }>;
};

export interface RouteProps<Name extends keyof ReactNavigation.RootParamList> {
  route: { params: ReactNavigation.RootParamList[Name] };
}
