import type { Mark, RegisterChild } from '@rollbook/core/attendance/schema';
import { fullName } from '@rollbook/core/children/names';
import { useState } from 'react';
import { Column, Row } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { useVisitsText } from '../today/useVisitsText';
import { actOn } from './marking';
import { RowLink } from './RowLink';
import { useRegisterStore } from './store';
import { TimesDialog } from './TimesDialog';

function CollectedBy({ child, mark }: { child: RegisterChild; mark: Mark }) {
  const t = useT('register');
  const store = useRegisterStore();
  const by = mark.visits.at(-1)?.collectedBy ?? null;
  const isOther = by !== null && !child.contacts.some(({ name }) => name === by);
  const [typed, setTyped] = useState<string>();
  const choose = (collectedBy: string | null) =>
    collectedBy !== by && actOn(store, child.id)?.correctVisit(Math.max(0, mark.visits.length - 1), { collectedBy });

  function keepTyped() {
    if (typed !== undefined) choose(typed.trim() || null);
    setTyped(undefined);
  }

  return (
    <Column gap="xs" role="group" aria-label={t('collectedBy')}>
      <Text variant="label">{t('collectedBy')}</Text>
      <Row wrap gap="xs">
        {child.contacts.map(({ id, name }) => (
          <Chip key={id} label={name} selected={name === by} onPress={() => choose(name === by ? null : name)} />
        ))}
        <Chip label={isOther ? by : t('someoneElse')} selected={isOther} onPress={() => setTyped(isOther ? by : '')} />
      </Row>
      {typed !== undefined && (
        <TextField
          autoFocus
          hideLabel
          label={t('whoCollected')}
          placeholder={t('whoCollected')}
          maxLength={100}
          returnKeyType="done"
          value={typed}
          onChangeText={setTyped}
          onBlur={keepTyped}
          onSubmitEditing={keepTyped}
        />
      )}
    </Column>
  );
}

/** In the open row of a child who came: the day's times to correct, and who collected the child. */
export function VisitEditor({ child, mark }: { child: RegisterChild; mark: Mark }) {
  const t = useT('register');
  const visitText = useVisitsText(useRegisterStore().timeZone);
  const [correcting, setCorrecting] = useState<number>();
  return (
    <>
      <Row wrap gap="xs" role="group" aria-label={t('times')}>
        <Text variant="label">{t('times')}</Text>
        {mark.visits.map((visit, index) => (
          <RowLink key={index} label={visitText([visit]) || t('addTimes')} onPress={() => setCorrecting(index)} />
        ))}
        {(mark.visits.length === 0 || mark.visits.at(-1)?.leftAt) && (
          <RowLink label={t('addTimes')} onPress={() => setCorrecting(mark.visits.length)} />
        )}
      </Row>
      {mark.wentHome && <CollectedBy child={child} mark={mark} />}
      {correcting !== undefined && (
        <TimesDialog name={fullName(child)} mark={mark} index={correcting} onClose={() => setCorrecting(undefined)} />
      )}
    </>
  );
}
