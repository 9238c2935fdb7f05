import { Audio, ResizeMode, Video, type AVPlaybackStatus } from 'expo-av';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform, StyleSheet } from 'react-native';
import { holdFile } from './device-files';
import { deviceFaults } from './faults';
import { wholeSeconds, type LocalFile } from './local-file';
import { toWav } from './wav';

/* Everything that needs expo-av. Reach it only by `import('./av')`, which keeps it out of the web app's first download. */

export async function requireMicrophone() {
  if (!(await Audio.requestPermissionsAsync()).granted) throw deviceFaults.microphoneDenied();
}

/** While recording is allowed, iOS plays through the earpiece. */
const setMode = (allowsRecordingIOS: boolean) =>
  Audio.setAudioModeAsync({ allowsRecordingIOS, playsInSilentModeIOS: true });

export interface Take {
  /** Frees the microphone. */
  finish: () => Promise<LocalFile>;
}

const AWAKE_TAG = 'recording';

/** `onInterrupted` is called when the system has paused the recording, as it does for a phone call. */
export async function record(onSeconds: (seconds: number) => void, onInterrupted: () => void): Promise<Take> {
  await requireMicrophone();
  await setMode(true);
  // AAC plays everywhere. A browser that cannot record it records WebM, which an iPhone cannot play, and converts that.
  const aac = 'audio/mp4;codecs=mp4a.40.2';
  const isWebm = Platform.OS === 'web' && !MediaRecorder.isTypeSupported(aac);
  const options = {
    ...(Audio.RecordingOptionsPresets.HIGH_QUALITY as Audio.RecordingOptions),
    web: { mimeType: isWebm ? 'audio/webm' : aac, bitsPerSecond: 64_000 },
  };
  let seconds = 0;
  function onStatus({ isRecording, canRecord, durationMillis }: Audio.RecordingStatus) {
    if (isRecording) onSeconds((seconds = durationMillis / 1000));
    else if (canRecord && seconds > 0) onInterrupted();
  }
  const { recording } = await Audio.Recording.createAsync(options, onStatus, 100).catch(async () => {
    await setMode(false);
    throw deviceFaults.recordingFailed();
  });
  // Auto-lock would end the recording.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => undefined);

  return {
    async finish() {
      deactivateKeepAwake(AWAKE_TAG).catch(() => undefined);
      const stopped = await recording.stopAndUnloadAsync().catch(() => undefined);
      await setMode(false);
      const uri = recording.getURI();
      if (!stopped || !uri) throw deviceFaults.recordingFailed();
      const durationSec = wholeSeconds(Math.max(seconds, stopped.durationMillis / 1000 || 0)) ?? 1;
      if (!isWebm) return holdFile({ kind: 'audio', name: 'recording.m4a', mime: 'audio/mp4', durationSec }, uri);
      const wav = await toWav(uri).catch(() => undefined);
      URL.revokeObjectURL(uri);
      if (!wav) throw deviceFaults.recordingFailed();
      return holdFile({ kind: 'audio', name: 'recording.wav', mime: 'audio/wav', durationSec }, wav);
    },
  };
}

export type Sound = Audio.Sound;

export async function loadSound(uri: string, onStatus: (status: AVPlaybackStatus) => void): Promise<Sound> {
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  const { sound } = await Audio.Sound.createAsync({ uri }, { progressUpdateIntervalMillis: 250 }, onStatus, false);
  return sound;
}

/** Fills its parent, and starts at once. */
export function VideoPlayer({ uri, onError }: { uri: string; onError: () => void }) {
  return (
    <Video
      source={{ uri }}
      shouldPlay
      useNativeControls
      resizeMode={ResizeMode.CONTAIN}
      onLoadStart={() => void Audio.setAudioModeAsync({ playsInSilentModeIOS: true })}
      onError={onError}
      style={styles.video}
      videoStyle={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
