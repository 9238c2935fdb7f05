import { endpoint } from '../shared/endpoint';
import { importFieldsSchema, importResultSchema } from './schema';

export const rosterImportApi = {
  run: endpoint({
    method: 'POST',
    path: '/roster-imports',
    summary: 'Read a class list (CSV, TSV or XLSX). It is stored only with commit=true and no question open',
    access: 'manager',
    multipart: importFieldsSchema,
    response: importResultSchema,
  }),
};
