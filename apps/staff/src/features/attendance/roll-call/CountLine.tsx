import { Column, Row } from '@/components/layout/Flex';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';

interface Props {
  ticked: number;
  toFind: number;
  toCheck: number;
  /** Every class of this roll call is on the device. */
  complete: boolean;
  /** The location has classes that the member cannot see. */
  partial: boolean;
}

/** A child who was not thought to be inside joins the count once ticked. Nothing turns green while one is left to check. */
export function CountLine({ ticked, toFind, toCheck, complete, partial }: Props) {
  const t = useT('rollCall');
  const total = ticked + toFind;
  // Before anybody is marked, "0 of 0" would read as an empty building.
  const onlyUnsure = total === 0 && toCheck > 0;
  return (
    <Column grow gap="xs" role="status">
      <Text variant="title">{onlyUnsure ? t('toCheck', { count: toCheck }) : t('counted', { ticked, total })}</Text>
      <Row wrap gap="xs">
        {toFind > 0 && <Pill tone="bad" label={t('toFind', { count: toFind })} />}
        {toCheck > 0 && !onlyUnsure && <Pill tone="waiting" label={t('toCheck', { count: toCheck })} />}
        {!complete && <Pill tone="bad" label={t('incomplete')} />}
        {complete && toFind + toCheck === 0 && <Pill tone="good" label={t(partial ? 'yoursCounted' : 'allCounted')} />}
        {partial && <Pill label={t('yoursOnly')} />}
      </Row>
    </Column>
  );
}
