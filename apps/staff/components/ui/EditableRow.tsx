import pencil from '@iconify-icons/mdi/pencil-outline';
import type { ComponentProps } from 'react';
import { Column, Row } from '@/components/layout/Flex';
import { useT } from '@/src/locales/language';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';

/** A row that opens its record, with an Edit button beside it for those who may edit. */
export function EditableRow({ onEdit, ...row }: ComponentProps<typeof ListRow> & { onEdit?: () => void }) {
  const t = useT('common');
  return (
    <Row>
      <Column grow>
        <ListRow {...row} />
      </Column>
      {onEdit && <IconButton on="gold" icon={pencil} label={`${t('edit')}: ${row.title}`} onPress={onEdit} />}
    </Row>
  );
}
