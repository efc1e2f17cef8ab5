import type * as Native from "./otherTabs";

export const onSavedElsewhere: typeof Native.onSavedElsewhere = (key, hear) =>
  addEventListener("storage", (event) => event.key === key && hear());

export const talkToOtherTabs = <Message>(
  topic: string,
  hear: (message: Message) => void,
) => {
  const channel = new BroadcastChannel(topic);
  channel.onmessage = ({ data }: MessageEvent<Message>) => hear(data);
  return (message: Message) => channel.postMessage(message);
};
