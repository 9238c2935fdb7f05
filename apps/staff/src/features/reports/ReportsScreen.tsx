import filePdf from '@iconify-icons/mdi/file-pdf-box';
import { useIsFocused } from '@react-navigation/native';
import { reportQuery } from '@rollbook/core/reports/api';
import { reportHtml } from '@rollbook/core/reports/report-html';
import type { Section } from '@rollbook/core/reports/sections';
import { monthOf, type DateRange } from '@rollbook/core/shared/dates';
import { faultOf } from '@rollbook/core/shared/fields';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { Row } from '@/components/layout/Flex';
import { SideBySide } from '@/components/layout/SideBySide';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DatePicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { useAction } from '@/components/ui/useAction';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFaultText, useFormats, useT } from '@/src/locales/language';
import { useAddressState } from '@/src/services/address-state';
import { printHtml } from '@/src/services/print';
import { useToday } from '@/src/state/clock';
import { useLocation, useModule, useWorkspace } from '@/src/state/workspace';
import { SectionCard } from './SectionCard';
import { useReport, type ReportKind } from './useReport';

const KINDS = ['financial', 'activity'] as const;

/** Until a date is chosen, a report covers this many months, the current one included. */
const MONTHS: Record<ReportKind, number> = { financial: 6, activity: 3 };

function Sections({ sections }: { sections: Section[] }) {
  const t = useT('reports');
  const cards = sections.map((section) => <SectionCard key={section.title} section={section} />);
  if (cards.length === 0) return <EmptyState text={t('nothingOn')} />;
  if (cards.length === 1) return cards;
  return (
    <SideBySide>
      {cards.slice(0, -1)}
      {cards.slice(-1)}
    </SideBySide>
  );
}

export function ReportsScreen() {
  const t = useT('reports');
  const tc = useT('common');
  const title = useT('menu')('reports');
  const faultText = useFaultText();
  const formats = useFormats();
  const { institution, locations } = useWorkspace();
  const location = useLocation();
  const today = useToday(location.timeZone);
  const billing = useModule('billing');
  const [tab, setTab] = useAddressState('report', z.enum(KINDS), 'financial');
  const [from, setFrom] = useAddressState('from', z.string());
  const [to, setTo] = useAddressState('to', z.string());
  // It holds the location that was in the header, so choosing another there ends "All locations".
  const [allFrom, setAllFrom] = useAddressState('all', z.string());
  const all = allFrom === location.id;
  useEffect(() => {
    if (allFrom && !all) setAllFrom(undefined);
  }, [allFrom, all, setAllFrom]);
  const exporting = useAction();

  const kind = billing ? tab : 'activity';
  const dates = { from: from ?? monthOf(today, 1 - MONTHS[kind]).from, to: to ?? today };
  const parsed = reportQuery.safeParse({ ...dates, locationId: all ? undefined : location.id });
  const errors = parsed.error && faultOf(parsed.error).fields;
  // A tab stays mounted, so coming back to it must fetch again.
  const report = useReport(kind, parsed.data ?? {}, useIsFocused() && parsed.success);

  function exportPdf() {
    const place = `${institution.name} · ${all ? t('allLocations') : location.name}`;
    const period = formats.range(dates as DateRange, 'medium');
    const name = `${title} · ${t(kind)}`;
    const html = reportHtml({ title: name, subtitle: `${place} · ${period}` }, report.data ?? [], formats);
    return printHtml({ html, name: `${name} ${dates.from} ${dates.to}` });
  }

  const tabs = billing && (
    <ChipStrip>
      {KINDS.map((each) => (
        <Chip key={each} label={t(each)} selected={each === kind} onPress={() => setTab(each)} />
      ))}
    </ChipStrip>
  );
  return (
    <StaffScreen title={title} tabs={tabs}>
      <Card>
        <Row wrap style={styles.dates}>
          {(['from', 'to'] as const).map((end) => (
            <View key={end} style={styles.date}>
              <DateField
                label={tc(end)}
                value={dates[end]}
                today={today}
                error={errors?.[end] && faultText(errors[end])}
                onChange={end === 'from' ? setFrom : setTo}
              />
            </View>
          ))}
        </Row>
        <Row wrap spread>
          {locations.length > 1 && (
            <Checkbox
              label={t('allLocations')}
              value={all}
              onChange={(on) => setAllFrom(on ? location.id : undefined)}
            />
          )}
          <Button
            icon={filePdf}
            label={t('exportPdf')}
            busy={exporting.busy}
            disabled={!parsed.success || !report.data?.length || report.isFetching}
            onPress={() => exporting.run(exportPdf)}
          />
        </Row>
        {exporting.failure}
      </Card>
      {parsed.success && <Loaded query={report}>{(sections) => <Sections sections={sections} />}</Loaded>}
    </StaffScreen>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 200 },
});
