import type { ChildDetail } from '@rollbook/core/children/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { MoveDialog, type Moving } from './MoveDialog';

interface Props {
  child: ChildDetail;
  today: LocalDate;
  comeBackNote?: ReactNode;
}

/** A child's classes over time, and the moves that change them. */
export function Enrolments({ child, today, comeBackNote }: Props) {
  const t = useT('children');
  const formats = useFormats();
  const { classes } = useWorkspace();
  const [moving, setMoving] = useState<Omit<Moving, 'who'>>();
  const staying = child.enrolments.at(-1)?.to === null;
  return (
    <Card title={t('enrolments')}>
      {child.enrolments.map(({ classId, from, to }) => (
        <ListRow
          inset
          key={from}
          title={classes.find((each) => each.id === classId)?.name ?? ''}
          detail={to ? formats.range({ from, to }, 'medium') : t('firstDay', { date: formats.date(from) })}
        />
      ))}
      {child.enrolments.length === 0 && <Text>{t('neverStarted')}</Text>}
      {staying ? (
        <Row>
          <Button grow kind="secondary" label={t('move')} onPress={() => setMoving({ kind: 'move' })} />
          <Button grow kind="secondary" label={t('leave')} onPress={() => setMoving({ kind: 'leave' })} />
        </Row>
      ) : (
        <Button
          kind="secondary"
          label={t('comeBack')}
          onPress={() => setMoving({ kind: 'comeBack', classId: child.classId })}
        />
      )}
      {moving && (
        <MoveDialog
          {...moving}
          who={[child]}
          comeBackNote={comeBackNote}
          today={today}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Card>
  );
}
