import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { sendingFile } from '@/src/services/send-file';
import { uriOf } from './device-files';
import { deviceFaults } from './faults';
import type { LocalFile } from './local-file';
import { formOf, type UploadBody } from './upload-form';

/*
 * On iOS both React Native and Expo build a multipart body in memory, which a video of 500 MB does not fit. Only a whole
 * file is sent from the disk, so a video's body is first written out as one.
 */

const PIECE_BYTES = 2 ** 21;

async function writeBody(file: LocalFile, source: File, body: File, boundary: string, signal?: AbortSignal) {
  body.create({ overwrite: true });
  const [from, to] = [source.open(), body.open()];
  const write = (...lines: string[]) => to.writeBytes(new TextEncoder().encode(lines.join('\r\n')));
  try {
    write(`--${boundary}`, 'Content-Disposition: form-data; name="kind"', '', file.kind, '');
    // Encoded as React Native encodes a name, which the server undoes.
    const disposition = `Content-Disposition: form-data; name="file"; filename="${encodeURIComponent(file.name)}"`;
    write(`--${boundary}`, disposition, `Content-Type: ${file.mime}`, '', '');
    for (let left = source.size; left > 0 && !signal?.aborted; left -= PIECE_BYTES) {
      to.writeBytes(from.readBytes(Math.min(left, PIECE_BYTES)));
      // Taps are answered between the pieces.
      await new Promise((resolve) => setTimeout(resolve));
    }
    write('', `--${boundary}--`, '');
  } finally {
    from.close();
    to.close();
  }
}

export const withUploadBody: UploadBody = async (file, signal, send) => {
  if (Platform.OS !== 'ios' || file.kind !== 'video') return send(await formOf(file));
  const source = new File(await uriOf(file));
  const boundary = uuid();
  const body = new File(Paths.cache, `upload-${boundary}`);
  try {
    await writeBody(file, source, body, boundary, signal).catch(() => {
      throw deviceFaults.noRoomToSend();
    });
    return await send({ adapter: sendingFile(body.uri, `multipart/form-data; boundary=${boundary}`) });
  } finally {
    if (body.exists) body.delete();
  }
};
