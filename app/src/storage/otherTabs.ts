/* A phone runs one copy of the app, so there is nobody to hear or tell. */

/** Gives the function that tells the other tabs. */
export const talkToOtherTabs: <Message>(
  topic: string,
  hear: (message: Message) => void,
) => (message: Message) => void = () => () => undefined;
