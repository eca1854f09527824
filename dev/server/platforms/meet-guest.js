// The guest's page of the fake Meet. The host's speech reaches its speakers only through WebRTC.

const SAMPLE_RATE = 16_000;
const main = document.querySelector('main');

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

function createButton(textContent, handleClick) {
  const button = createElement('button', { textContent });
  button.addEventListener('click', () => handleClick(button));
  return button;
}

function showNotice(textContent, ...otherElements) {
  main.replaceChildren(createElement('p', { textContent }), ...otherElements);
}

function waitForEvent(target, type) {
  return new Promise((resolve) => target.addEventListener(type, resolve, { once: true }));
}

/** Omits every candidate that is not on the loopback interface. */
async function createLoopbackDescription(peer) {
  await peer.setLocalDescription();
  while (!peer.localDescription.sdp.match(/udp \d+ 127\.0\.0\.1 /))
    await waitForEvent(peer, 'icecandidate');
  const { type, sdp } = peer.localDescription;
  return { type, sdp: sdp.replaceAll(/^a=candidate:(?!.* 127\.0\.0\.1 ).*\r\n/gm, '') };
}

/** `serverPeer` has the role of Meet's media server. Returns the node that feeds it. */
async function connectMedia() {
  const input = new AudioContext({ latencyHint: 'playback' }).createMediaStreamDestination();
  const serverPeer = new RTCPeerConnection();
  const guestPeer = new RTCPeerConnection();
  guestPeer.addEventListener('track', ({ streams }) =>
    document.body.append(createElement('audio', { srcObject: streams[0], autoplay: true })),
  );
  serverPeer.addTrack(input.stream.getAudioTracks()[0], input.stream);
  await guestPeer.setRemoteDescription(await createLoopbackDescription(serverPeer));
  await serverPeer.setRemoteDescription(await createLoopbackDescription(guestPeer));
  while (guestPeer.connectionState !== 'connected')
    await waitForEvent(guestPeer, 'connectionstatechange');
  return input;
}

async function playAudio(input, base64Pcm) {
  const pcm = new Int16Array(Uint8Array.from(atob(base64Pcm), (text) => text.charCodeAt(0)).buffer);
  const buffer = new AudioBuffer({ length: pcm.length, sampleRate: SAMPLE_RATE });
  buffer.copyToChannel(
    Float32Array.from(pcm, (sample) => sample / 32_768),
    0,
  );
  const source = new AudioBufferSourceNode(input.context, { buffer });
  source.connect(input);
  source.start();
  await waitForEvent(source, 'ended');
}

function createTile(name, index) {
  const tile = createElement('div', { textContent: name });
  tile.dataset.participantId = `devices/${index}`;
  return tile;
}

function askToJoin(guestName) {
  const inputPromise = connectMedia();
  const socket = new WebSocket(
    `ws://${location.host}/guest${location.pathname}/${encodeURIComponent(guestName)}`,
  );
  const leaveButton = createButton('Leave call', () => socket.close());
  showNotice('Asking to be let in…', leaveButton);
  socket.addEventListener('message', async ({ data }) => {
    const { participants, notice, audio } = JSON.parse(data);
    if (notice) showNotice(notice);
    if (participants) main.replaceChildren(...participants.map(createTile), leaveButton);
    if (audio) await playAudio(await inputPromise, audio);
    socket.send('done');
  });
}

/** Lets a guest ask only with a name, and with its microphone and camera off. */
function showLobby() {
  const nameInput = createElement('input', { ariaLabel: 'Your name' });
  const deviceButtons = ['microphone', 'camera'].map((device) =>
    createButton(`Turn off ${device}`, (button) => button.remove()),
  );
  const joinButton = createButton('Ask to join', () => {
    if (nameInput.value && deviceButtons.every((button) => !button.isConnected))
      askToJoin(nameInput.value);
  });
  main.replaceChildren(nameInput, ...deviceButtons, joinButton);
}

if (main.dataset.checksBots === 'true' && navigator.webdriver) {
  showNotice('You can’t join this video call');
} else {
  main.append(createButton('Continue without microphone and camera', showLobby));
}
