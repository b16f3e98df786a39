export type CardRoutes = {
  MeetingComposer: {conversationId: string};
  ContactComposer: {conversationId: string};
};

export const cardScreens = <></>;
