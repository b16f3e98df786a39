export type ChatRoutes = {Conversation: {conversationId: string}};

export const chatScreens = <></>;
