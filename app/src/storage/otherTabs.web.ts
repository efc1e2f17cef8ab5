export const talkToOtherTabs = <Message>(
  topic: string,
  hear: (message: Message) => void,
) => {
  const channel = new BroadcastChannel(topic);
  channel.onmessage = ({ data }: MessageEvent<Message>) => hear(data);
  return (message: Message) => channel.postMessage(message);
};
