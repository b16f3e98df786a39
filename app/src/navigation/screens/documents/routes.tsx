export type DocumentRoutes = Record<never, never>;

export const documentScreens = <></>;
