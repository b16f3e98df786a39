export type WalkieTalkieRoutes = {Channel: {channelId: string}};

export const walkieTalkieScreens = <></>;
