import type {Tabs} from '../../shared/device/device';

/** Every tab hears a broadcast, whoever is signed in there, so a message holds only IDs. */
export const openTabChannel = <Message>(
  tabs: Tabs,
  topic: string,
  listener: (message: Message) => void,
) => ({
  tell: (message: Message) => tabs.broadcast({topic, message}),
  close: tabs.onBroadcast(heard => {
    const envelope = heard as {topic: string; message: Message};
    if (envelope.topic === topic) {
      listener(envelope.message);
    }
  }),
});
