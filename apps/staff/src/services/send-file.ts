import { AxiosError, CanceledError, type AxiosAdapter, type AxiosProgressEvent } from 'axios';
import { createUploadTask, FileSystemSessionType, FileSystemUploadType } from 'expo-file-system/legacy';
import { http } from './http';

/** For a phone: posts a file from the disk as a request's body. Tokens, their renewal and errors stay with the usual client. */
export const sendingFile =
  (uri: string, contentType: string): AxiosAdapter =>
  (config) =>
    new Promise((resolve, reject) => {
      const { signal, onUploadProgress } = config;
      if (signal?.aborted) return reject(new CanceledError());
      const headers = {
        authorization: String(config.headers.get('authorization')),
        'content-type': contentType,
      };
      const task = createUploadTask(
        http.getUri(config),
        uri,
        { headers, uploadType: FileSystemUploadType.BINARY_CONTENT, sessionType: FileSystemSessionType.FOREGROUND },
        ({ totalBytesSent: loaded, totalBytesExpectedToSend: total }) =>
          onUploadProgress?.({ loaded, total } as AxiosProgressEvent),
      );
      signal?.addEventListener?.('abort', () => {
        reject(new CanceledError());
        task.cancelAsync().catch(() => undefined);
      });
      const cutOff = () => reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
      task.uploadAsync().then((answer) => {
        if (answer) resolve({ status: answer.status, statusText: '', headers: {}, data: answer.body, config });
        else cutOff();
      }, cutOff);
    });
