import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Sound } from '../src/services/sound';
import snap from './assets/snap.wav';

/** expo-audio also plays in a browser, so the dev entry uses this too. */
export function createPhoneSound(): Sound {
  // Nothing plays before the mode is set, since the default one ignores the silent switch.
  const ready = setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' })
    .then(() => createAudioPlayer(snap, { keepAudioSessionActive: true }))
    .catch(() => null);
  async function play(): Promise<void> {
    const player = await ready;
    await player?.seekTo(0);
    player?.play();
  }
  return { playSnap: () => void play().catch(() => {}) };
}
