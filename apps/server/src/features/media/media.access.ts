import { mediaApi } from '@rollbook/core/media/api';
import { formOf, samplePdf } from '#testing/media';

const input = () => ({ body: formOf('document', samplePdf()) });

export const access = [
  { endpoint: mediaApi.upload, role: 'staff', own: true, input },
  { endpoint: mediaApi.parentUpload, role: 'parent', own: true, input },
];
