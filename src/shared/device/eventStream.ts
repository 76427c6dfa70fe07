export type StreamMessage = {type: string; data: string};

export type EventStreamOptions = {
  /** A path on the server, such as `/events`. */
  path: string;
  token: string;
  /** The event names to report. */
  eventTypes: readonly string[];
  onOpen: () => void;
  onMessage: (message: StreamMessage) => void;
  onHeartbeat: () => void;
  /** Called once, last. `status` is the HTTP status of a refusal, or null if the stream ended or broke. */
  onClose: (status: number | null) => void;
};

/** Opens one connection and never reconnects. After `close`, nothing more is reported. */
export type OpenEventStream = (options: EventStreamOptions) => {close: () => void};
