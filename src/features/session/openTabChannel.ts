import type {Tabs} from '../../shared/device/device';

/** Every tab receives a broadcast, whoever is signed in there, so a message contains only IDs. */
export const openTabChannel = <Message>(
  tabs: Tabs,
  topic: string,
  listener: (message: Message) => void,
) => ({
  post: (message: Message) => tabs.broadcast({topic, message}),
  close: tabs.onBroadcast(broadcast => {
    const envelope = broadcast as {topic: string; message: Message};
    if (envelope.topic === topic) {
      listener(envelope.message);
    }
  }),
});
