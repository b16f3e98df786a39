export type MediaRoutes = Record<never, never>;

export const mediaScreens = <></>;
