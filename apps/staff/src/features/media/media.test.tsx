import { mediaApi } from '@rollbook/core/media/api';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { CanceledError } from 'axios';
import { Audio } from 'expo-av';
import * as FileSystem from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { http } from '@/src/services/http';
import { renderSignedIn } from '@/testing/render';
import { AudioRecorder } from './AudioRecorder';
import { dropFile, formPartOf, holdFile, keepFile } from './device-files';
import { uploadMedia, uploadWithRetries } from './upload';
import { usePicker } from './usePicker';

/* The phone's native modules are stand-ins here, written from their types. */

jest.mock('expo-file-system', () => {
  const sizes = new Map();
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
    create() {}
    delete() {
      sizes.delete(this.uri);
    }
    move({ uri }) {
      sizes.set(uri, this.size);
      this.delete();
    }
  }
  return { sizes, File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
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
