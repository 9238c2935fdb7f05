import { Readable } from 'node:stream';
import { exportApi } from '@rollbook/core/attendance/export/api';
import { csvWriter } from '@rollbook/core/attendance/export/csv';
import type { ExportChild, ExportWriter } from '@rollbook/core/attendance/export/days';
import { htmlWriter } from '@rollbook/core/attendance/export/html';
import { formatsFor } from '@rollbook/core/shared/format';
import { loadTodays } from '#features/classes/queries';
import { route, type Route } from '#platform/http/route';
import { exportedChildren } from './children';
import { requireSubject } from './subject';

async function* piecesOf(writer: ExportWriter, children: AsyncIterable<ExportChild>) {
  yield writer.start();
  for await (const child of children) yield writer.child(child);
  yield writer.end();
}

export const exportRoutes: Route[] = [
  route(exportApi.file, async ({ db, caller, query, now, reply }) => {
    const { from, to, format } = query;
    const subject = await requireSubject(db, caller, query, now);
    const formats = formatsFor(query.language);
    const [classId = ''] = subject.classIds;
    const institution = await db.institution();
    const heading = {
      title: `${institution.name} · ${subject.name}`,
      period: { from, to },
      asOf: (await loadTodays(db, subject.classIds.slice(0, 1), now))(classId),
    };
    const writer = format === 'csv' ? csvWriter(formats) : htmlWriter(formats, heading);
    const pieces = piecesOf(writer, exportedChildren(db, subject, heading.period, formats, now));
    await reply
      .type(`text/${format}; charset=utf-8`)
      .header('content-disposition', `attachment; filename="attendance-${from}-${to}.${format}"`)
      .send(Readable.from(pieces, { objectMode: false }));
  }),
];
