import download from '@iconify-icons/mdi/download';
import printer from '@iconify-icons/mdi/printer-outline';
import { MAX_RECORD_DAYS } from '@rollbook/core/attendance/api';
import { exportApi, exportPeriodSchema, type ExportQuery } from '@rollbook/core/attendance/export/api';
import { monthOf, type DateRange, type LocalDate } from '@rollbook/core/shared/dates';
import { useRef, useState } from 'react';
import * as z from 'zod';
import { FormFailure, FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DatePicker';
import { Dialog } from '@/components/ui/Dialog';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useLanguage, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { printHtml } from '@/src/services/print';
import { saveTextFile } from '@/src/services/save-file';

/** A large location's year takes a while on a slow connection. */
const TIMEOUT_MS = 5 * 60_000;

type Subject = { name: string } & Pick<ExportQuery, 'childId' | 'classId' | 'locationId'>;

interface Props {
  /** What can be exported from here. The first is chosen. */
  subjects: [Subject, ...Subject[]];
  today: LocalDate;
}

async function deliver(
  { name: subjectName, ...subject }: Subject,
  choice: DateRange & Pick<ExportQuery, 'format' | 'language'>,
) {
  const answer: unknown = await request(exportApi.file, { query: { ...subject, ...choice } }, { timeout: TIMEOUT_MS });
  const text = z.string().parse(answer);
  const name = `${subjectName} ${choice.from} – ${choice.to}`;
  if (choice.format === 'html') return printHtml({ html: text, name });
  // Reading an answer as text drops its byte order mark, which Excel needs.
  return saveTextFile({ name: `${name}.csv`, mimeType: 'text/csv', text: text.replace(/^\ufeff?/, '\ufeff') });
}

function ExportDialog({ subjects, today, onClose }: Props & { onClose: () => void }) {
  const t = useT('attendanceExport');
  const shared = useT('common');
  const buttons = useT('monthScreen');
  const language = useLanguage();
  const [chosen, setChosen] = useState(0);
  const format = useRef<ExportQuery['format']>('csv');
  const periods = {
    thisMonth: { from: monthOf(today).from, to: today },
    lastMonth: monthOf(today, -1),
    twelveMonths: { from: monthOf(today, -12).from, to: monthOf(today, -1).to },
  };
  const form = useForm({
    schema: exportPeriodSchema,
    defaults: periods.thisMonth,
    onSubmit: (period) => deliver(subjects[chosen] ?? subjects[0], { ...period, format: format.current, language }),
  });

  function submit(as: ExportQuery['format']) {
    format.current = as;
    form.submit();
  }

  const footer = (
    <Column grow gap="sm">
      <FormFailure form={form} />
      <Button icon={download} label={buttons('csv')} busy={form.busy} onPress={() => submit('csv')} />
      <Button
        kind="secondary"
        icon={printer}
        label={buttons('print')}
        disabled={form.busy}
        onPress={() => submit('html')}
      />
    </Column>
  );
  return (
    <Dialog title={t('title')} onClose={onClose} footer={footer}>
      {subjects.length > 1 ? (
        <Select
          label={t('subject')}
          options={subjects.map(({ name }, value) => ({ value, label: name }))}
          value={chosen}
          onChange={setChosen}
        />
      ) : (
        <Text variant="row">{subjects[0].name}</Text>
      )}
      <Row wrap>
        {(['thisMonth', 'lastMonth', 'twelveMonths'] as const).map((name) => (
          <Chip key={name} label={t(name)} onPress={() => form.reset(periods[name])} />
        ))}
      </Row>
      <FormField form={form} name="from">
        {(control) => <DateField {...control} label={shared('from')} today={today} />}
      </FormField>
      <FormField form={form} name="to">
        {(control) => <DateField {...control} label={shared('to')} today={today} />}
      </FormField>
      <Text variant="small">{t('limit', { most: MAX_RECORD_DAYS })}</Text>
    </Dialog>
  );
}

export function ExportButton(props: Props) {
  const t = useT('attendanceExport');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="secondary" icon={download} label={t('title')} onPress={() => setOpen(true)} />
      {open && <ExportDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
