import { SNAPSHOT_LENGTH, type AudioEngineBinding } from '../../modules/audio-engine/src';
import { getEngineServerPort, type RemoteMethods, type ServerMessage } from '../server/messages';

export type CallRemote = <Method extends keyof RemoteMethods>(
  method: Method,
  ...parameters: Parameters<RemoteMethods[Method]>
) => Promise<Awaited<ReturnType<RemoteMethods[Method]>>>;

export type ServerConnection = {
  audioUrl: string;
  callRemote: CallRemote;
  /** Answers the synchronous calls from the events and the snapshot that the server pushed last. */
  engineCalls: Pick<AudioEngineBinding, 'sendCommand' | 'pollEvents' | 'readSnapshot'>;
};

type PendingCall = { resolve(value: never): void; reject(error: Error): void };

const PROFILE_STORAGE_KEY = 'previewProfileId';

function getProfileId(): string {
  const profileId = localStorage.getItem(PROFILE_STORAGE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(PROFILE_STORAGE_KEY, profileId);
  return profileId;
}

/** Resolves after the first snapshot. It never does if the connection closes first. */
export async function connectToServer(onClose: () => void): Promise<ServerConnection> {
  const origin = `ws://127.0.0.1:${getEngineServerPort(Number(location.port))}`;
  const socket = new WebSocket(`${origin}/control/${getProfileId()}`);
  const pendingCalls = new Map<number, PendingCall>();
  const events: unknown[] = [];
  let snapshot = new Float64Array(SNAPSHOT_LENGTH);
  let nextCallId = 1;

  function receiveMessage(message: ServerMessage): void {
    if (message.type === 'events') return void events.push(...message.events);
    const call = pendingCalls.get(message.callId);
    pendingCalls.delete(message.callId);
    if (message.type === 'result') call?.resolve(message.value as never);
    else call?.reject(new Error(message.message));
  }

  const callRemote: CallRemote = (method, ...parameters) =>
    new Promise((resolve, reject) => {
      const callId = nextCallId++;
      pendingCalls.set(callId, { resolve, reject });
      socket.send(JSON.stringify({ callId, method, parameters }));
    });

  socket.binaryType = 'arraybuffer';
  socket.onclose = onClose;
  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    if (typeof data === 'string') receiveMessage(JSON.parse(data));
    else snapshot = new Float64Array(data);
  };
  await new Promise((resolve) => socket.addEventListener('message', resolve, { once: true }));

  return {
    audioUrl: `${origin}/audio/${getProfileId()}`,
    callRemote,
    engineCalls: {
      sendCommand: (json) => void callRemote('sendCommand', json),
      pollEvents: () => JSON.stringify(events.splice(0)),
      readSnapshot: (values) => values.set(snapshot),
    },
  };
}
