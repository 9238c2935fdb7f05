import { mediaApi } from '@rollbook/core/media/api';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { CanceledError } from 'axios';
import { Audio } from 'expo-av';
import * as FileSystem from 'expo-file-system';
import { createUploadTask } from 'expo-file-system/legacy';
import * as ImagePicker from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import { http } from '@/src/services/http';
import { signOut } from '@/src/services/session';
import { renderSignedIn } from '@/testing/render';
import { AudioPlayer } from './AudioPlayer';
import { AudioRecorder } from './AudioRecorder';
import { dropFile, formPartOf, holdFile, keepFile } from './device-files';
import { MediaView } from './MediaView';
import { uploadMedia, uploadWithRetries } from './upload';
import { usePicker } from './usePicker';

/* The phone's native modules are stand-ins here, written from their types. */

jest.mock('expo-file-system', () => {
  const sizes = new Map();
  const written = [];
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return sizes.has(this.uri);
    }
    get size() {
      return sizes.get(this.uri);
    }
    static downloadFileAsync = async (_url, file) => file;
    create() {}
    open() {
      const writeBytes = (bytes) => {
        written.push(bytes);
        sizes.set(this.uri, (this.size ?? 0) + bytes.length);
      };
      return { readBytes: (count) => new Uint8Array(count).fill(7), writeBytes, close() {} };
    }
    delete() {
      sizes.delete(this.uri);
    }
    move({ uri }) {
      sizes.set(uri, this.size);
      this.delete();
    }
  }
  return {
    sizes,
    written,
    File: Entry,
    Directory: Entry,
    Paths: { document: 'file:///documents', cache: 'file:///cache' },
  };
});
jest.mock('expo-file-system/legacy', () => ({
  createUploadTask: jest.fn(),
  FileSystemUploadType: { BINARY_CONTENT: 0 },
  FileSystemSessionType: { FOREGROUND: 1 },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  VideoExportPreset: { H264_1280x720: 6 },
  getPendingResultAsync: jest.fn(async () => null),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-av', () => ({
  Audio: {
    requestPermissionsAsync: jest.fn(),
    setAudioModeAsync: jest.fn(),
    RecordingOptionsPresets: { HIGH_QUALITY: {} },
    Recording: { createAsync: jest.fn() },
    Sound: { createAsync: jest.fn() },
  },
}));

const disk: Map<string, number> = (FileSystem as any).sizes;
const mocked = (fn) => fn as jest.Mock;
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function cached(name, size = 1000) {
  disk.set(`file:///cache/${name}`, size);
  return `file:///cache/${name}`;
}

const photo = () => holdFile({ kind: 'image', name: 'a.jpg', mime: 'image/jpeg', durationSec: null }, cached('a.jpg'));

beforeEach(() => {
  disk.clear();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

it('leads from a denied camera to the settings, while the library works and refuses what is too large', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    assets: [
      { type: 'image', uri: cached('fine.jpg') },
      { type: 'image', uri: cached('huge.jpg', 21 * 2 ** 20) },
      { type: 'video', uri: cached('long.mov'), duration: 601_000 },
    ],
  });
  const { result } = renderHook(usePicker);

  await act(async () => expect(await result.current.camera()).toEqual([]));
  render(<>{result.current.notice}</>);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await act(async () =>
    expect(await result.current.library(['image', 'video'], 5)).toMatchObject([{ name: 'fine.jpg', sizeBytes: 1000 }]),
  );
  render(<>{result.current.notice}</>);
  expect(screen.getByText(/huge.jpg: .* 20 MB\slong.mov: .* 10 minutes/)).toBeTruthy();
  expect([...disk.keys()]).toEqual(['file:///cache/fine.jpg']);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ videoExportPreset: 6 }));
});

it('moves a kept file out of the cache, where its description alone finds it', async () => {
  const file = await photo();
  await keepFile(file);
  const restored = JSON.parse(JSON.stringify(file));
  const uri = `file:///documents/uploads/${file.id}.jpg`;
  expect(await formPartOf(restored)).toEqual({ uri, name: 'a.jpg', type: 'image/jpeg' });
  await dropFile(restored);
  expect(disk.size).toBe(0);
  await expect(formPartOf(restored)).rejects.toMatchObject({ code: 'fileGone' });
});

it('records once the microphone is allowed, stops by itself at five minutes, plays and attaches', async () => {
  const onAttach = jest.fn();
  mocked(Audio.requestPermissionsAsync).mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  const recording = { stopAndUnloadAsync: async () => ({ durationMillis: 0 }), getURI: () => cached('take.m4a') };
  mocked(Audio.Recording.createAsync).mockResolvedValue({ recording });
  const sound = { playAsync: jest.fn(), unloadAsync: jest.fn() };
  mocked(Audio.Sound.createAsync).mockResolvedValue({ sound });
  const tick = (durationMillis) =>
    act(async () => mocked(Audio.Recording.createAsync).mock.lastCall[1]({ isRecording: true, durationMillis }));
  render(<AudioRecorder onAttach={onAttach} />);

  await press('Record');
  expect(screen.getByText('Open settings')).toBeTruthy();
  await press('Record');
  await tick(10_020);
  await press('Stop');
  expect(await screen.findByText('0:10')).toBeTruthy();

  await press('Re-record');
  await press('Cancel');
  expect(disk.size).toBe(1);
  await press('Re-record');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Re-record' }).at(-1)));
  expect(disk.size).toBe(0);
  await tick(299_600);
  expect(await screen.findByText('5:00')).toBeTruthy();
  expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecordingIOS: false }));

  await press('Play');
  expect(sound.playAsync).toHaveBeenCalled();
  await press('Attach');
  screen.unmount();
  expect(onAttach).toHaveBeenCalledWith(
    expect.objectContaining({ kind: 'audio', mime: 'audio/mp4', durationSec: 300 }),
  );
  expect([disk.size, sound.unloadAsync.mock.calls.length]).toEqual([1, 1]);
});

it('times an upload out only after 20 seconds without progress', async () => {
  await renderSignedIn(<></>);
  const adapter = http.defaults.adapter as any;
  let sending;
  http.defaults.adapter = (config) =>
    config.url === mediaApi.upload.path
      ? new Promise((_, reject) =>
          (sending = config).signal.addEventListener('abort', () => reject(new CanceledError())),
        )
      : adapter(config);
  jest.useFakeTimers();
  const onProgress = jest.fn();
  const outcome = uploadMedia(await photo(), onProgress).catch((error) => error);
  for (const loaded of [250, 500, 750]) {
    await jest.advanceTimersByTimeAsync(19_000);
    sending.onUploadProgress({ loaded, total: 1000 });
  }
  expect([sending.signal.aborted, onProgress.mock.lastCall]).toEqual([false, [0.75]]);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await outcome).toMatchObject({ code: 'timeout' });
});

it('does not send a refused file again', async () => {
  const api = await renderSignedIn(<></>);
  api.switches.refuse = 413;
  await expect(uploadWithRetries(await photo())).rejects.toMatchObject({ status: 413 });
  expect(api.callsTo(mediaApi.upload)).toHaveLength(1);
});

it('keeps the screen awake while recording, and keeps what was said when a call interrupts', async () => {
  mocked(Audio.requestPermissionsAsync).mockResolvedValue({ granted: true });
  const recording = { stopAndUnloadAsync: async () => ({ durationMillis: 0 }), getURI: () => cached('take.m4a') };
  mocked(Audio.Recording.createAsync).mockResolvedValue({ recording });
  const report = (status) => act(async () => mocked(Audio.Recording.createAsync).mock.lastCall[1](status));
  render(<AudioRecorder onAttach={jest.fn()} />);
  await press('Record');
  await report({ canRecord: true, isRecording: true, durationMillis: 42_000 });
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await report({ canRecord: true, isRecording: false, durationMillis: 0 });
  expect(await screen.findByText('0:42')).toBeTruthy();
  expect(screen.getByText('Attach')).toBeTruthy();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

it('pauses a recording when another screen covers its player', async () => {
  const sound = { playAsync: jest.fn(), pauseAsync: jest.fn(), unloadAsync: jest.fn() };
  mocked(Audio.Sound.createAsync).mockResolvedValue({ sound });
  const listeners: any = {};
  const navigation: any = { addListener: (type, listener) => void (listeners[type] = listener) };
  render(
    <NavigationContext value={navigation}>
      <AudioPlayer uri="https://rollbook.example.com/a" durationSec={10} />
    </NavigationContext>,
  );
  await press('Play');
  await act(async () => listeners.blur());
  expect(sound.pauseAsync).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
});

it('says on iOS that a WebM recording does not play there, and offers the file', async () => {
  const media: any = { id: 'a', kind: 'audio', mime: 'audio/webm', name: 'take.webm', sizeBytes: 900, url: '/a' };
  render(<MediaView media={media} />);
  if (Platform.OS === 'android') return expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
  await press(/cannot play this file on an iPhone/);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/opened/take.webm', expect.anything());
});

describe('when the app was ended with the camera open', () => {
  beforeEach(async () => {
    mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    mocked(ImagePicker.launchCameraAsync)
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValue({ assets: null });
    const before = renderHook(usePicker);
    await act(async () => void before.result.current.camera());
    before.unmount();
    mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({
      assets: [{ type: 'image', uri: cached('shot.jpg') }],
    });
  });

  async function pickerAfterRestart() {
    const { result } = renderHook(usePicker);
    await act(async () => undefined);
    return result.current;
  }

  it('offers the shot once', async () => {
    const picker = await pickerAfterRestart();
    expect(picker.notice).toMatchObject({ props: { text: expect.stringMatching(/restarted/) } });
    await act(async () => expect(await picker.camera()).toMatchObject([{ name: 'shot.jpg' }]));
    await act(async () => expect(await picker.camera()).toEqual([]));
  });

  it('keeps it from the next user', async () => {
    await signOut();
    const picker = await pickerAfterRestart();
    await act(async () => expect(await picker.camera()).toEqual([]));
  });
});

it("sends an iPhone's video from a file that it writes piece by piece", async () => {
  const api = await renderSignedIn(<></>);
  api.on(mediaApi.upload, () => ({ id: 'sent' }) as any);
  mocked(createUploadTask).mockReturnValue({ uploadAsync: async () => ({ status: 201, body: '{"id":"sent"}' }) });
  const size = 5 * 2 ** 20 + 3;
  const described = { kind: 'video', name: 'Výlet.mp4', mime: 'video/mp4', durationSec: 9 } as const;
  expect(await uploadMedia(await holdFile(described, cached('a.mp4', size)))).toEqual({ id: 'sent' });
  expect([...disk.keys()]).toEqual(['file:///cache/a.mp4']);
  if (Platform.OS !== 'ios') return expect(createUploadTask).not.toHaveBeenCalled();

  const pieces: Uint8Array[] = (FileSystem as any).written;
  const { headers } = mocked(createUploadTask).mock.lastCall[2];
  const boundary = headers['content-type'].split('boundary=')[1];
  expect(headers.authorization).toBe(`Bearer ${api.tokens().accessToken}`);
  expect(Math.max(...pieces.map((piece) => piece.length))).toBe(2 ** 21);
  const body = Buffer.concat(pieces).toString('latin1');
  const start = body.indexOf('\x07');
  expect((body.slice(0, start) + body.slice(start + size)).split('\r\n')).toEqual([
    `--${boundary}`,
    'Content-Disposition: form-data; name="kind"',
    '',
    'video',
    `--${boundary}`,
    'Content-Disposition: form-data; name="file"; filename="V%C3%BDlet.mp4"',
    'Content-Type: video/mp4',
    '',
    '',
    `--${boundary}--`,
    '',
  ]);
});
