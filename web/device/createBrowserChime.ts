import type {Chime} from '../../src/shared/device/chime';
import {createSignal} from '../../src/shared/device/subscriptions';

const NOTES_HZ = [784, 622];
const NOTE_GAP_S = 0.45;
const RING_S = 1.4;

const ring = (audio: AudioContext, frequency: number, startsAt: number) => {
  const tone = audio.createOscillator();
  const volume = audio.createGain();
  tone.frequency.value = frequency;
  volume.gain.setValueAtTime(0.5, startsAt);
  volume.gain.exponentialRampToValueAtTime(0.001, startsAt + RING_S);
  tone.connect(volume).connect(audio.destination);
  tone.start(startsAt);
  tone.stop(startsAt + RING_S);
};

export const createBrowserChime = (): Chime | undefined => {
  if (!window.AudioContext) {
    return undefined;
  }
  const isBlocked = createSignal(false);
  let opened: AudioContext | undefined;

  const open = () => {
    const audio = new AudioContext();
    const update = () => isBlocked.set(audio.state !== 'running');
    audio.addEventListener('statechange', update);
    // A TV's remote may have no pointer.
    document.addEventListener('keydown', () => audio.resume());
    update();
    return audio;
  };

  return {
    isBlocked,
    enable: () => {
      opened ??= open();
      void opened.resume();
    },
    play: () => {
      const audio = opened;
      if (audio?.state === 'running') {
        NOTES_HZ.forEach((note, index) =>
          ring(audio, note, audio.currentTime + index * NOTE_GAP_S),
        );
      }
    },
  };
};
