// Relays audio blocks between the worklet and the engine server, off the page's main thread.
self.onmessage = ({ data: { url, workletPort } }) => {
  const socket = new WebSocket(url);
  socket.binaryType = 'arraybuffer';
  socket.onmessage = ({ data }) => workletPort.postMessage(data, [data]);
  socket.onopen = () => {
    workletPort.onmessage = ({ data }) => socket.send(data);
  };
};
