import { Audio, ResizeMode, Video, type AVPlaybackStatus } from 'expo-av';
import { Platform, StyleSheet } from 'react-native';
import { holdFile } from './device-files';
import { deviceFaults } from './faults';
import { wholeSeconds, type LocalFile } from './local-file';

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

export async function record(onSeconds: (seconds: number) => void): Promise<Take> {
  await requireMicrophone();
  await setMode(true);
  // AAC plays everywhere. Only browsers that cannot record it get WebM.
  const aac = 'audio/mp4;codecs=mp4a.40.2';
  const isWebm = Platform.OS === 'web' && !MediaRecorder.isTypeSupported(aac);
  const options = {
    ...(Audio.RecordingOptionsPresets.HIGH_QUALITY as Audio.RecordingOptions),
    web: { mimeType: isWebm ? 'audio/webm' : aac, bitsPerSecond: 64_000 },
  };
  let seconds = 0;
  const onStatus = (status: Audio.RecordingStatus) =>
    status.isRecording && onSeconds((seconds = status.durationMillis / 1000));
  const { recording } = await Audio.Recording.createAsync(options, onStatus, 100).catch(async () => {
    await setMode(false);
    throw deviceFaults.recordingFailed();
  });

  return {
    async finish() {
      const stopped = await recording.stopAndUnloadAsync().catch(() => undefined);
      await setMode(false);
      const uri = recording.getURI();
      if (!stopped || !uri) throw deviceFaults.recordingFailed();
      const durationSec = wholeSeconds(Math.max(seconds, stopped.durationMillis / 1000 || 0)) ?? 1;
      const [name, mime] = isWebm ? ['recording.webm', 'audio/webm'] : ['recording.m4a', 'audio/mp4'];
      return holdFile({ kind: 'audio', name, mime, durationSec }, uri);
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
