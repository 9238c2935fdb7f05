import { formOf, type UploadBody } from './upload-form';

/** A browser reads a file as it sends it. */
export const withUploadBody: UploadBody = async (file, _signal, send) => send(await formOf(file));
