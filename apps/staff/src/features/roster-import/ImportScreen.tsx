import fileIcon from '@iconify-icons/mdi/file-table-outline';
import type { ImportResult } from '@rollbook/core/roster-import/schema';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useFaultText, useT } from '@/src/locales/language';
import { pickDocument } from '@/src/services/pick-document';
import { useClass, useLocation } from '@/src/state/workspace';
import { Imported } from './Imported';
import { Review } from './Review';
import type { Source } from './upload';

/** Devices disagree on the media type of a CSV file, so every file is offered and the server judges its content. */
const ANY_FILE = ['*/*'];

/** Three steps: choose a list, review how it reads, then invite the parents. */
export function ImportScreen({ classId }: { classId?: string }) {
  const t = useT('rosterImport');
  const faultText = useFaultText();
  const chosenLocation = useLocation();
  const forClass = useClass(classId);
  const [pasted, setPasted] = useState('');
  const [source, setSource] = useState<Source | null>(null);
  const [error, setError] = useState<unknown>();
  const [result, setResult] = useState<ImportResult>();
  const frame = { title: t('title'), parent: '/classes' };

  if (result) return <Imported frame={frame} result={result} />;
  if (source) {
    return (
      <Review
        frame={frame}
        source={source}
        location={forClass?.location ?? chosenLocation}
        classId={forClass?.id}
        onChangeSource={() => setSource(null)}
        onStored={setResult}
      />
    );
  }
  return (
    <StaffScreen {...frame} narrow>
      <Card label={forClass?.name} title={t('yourList')}>
        <Text variant="long">{t('intro')}</Text>
        <Button
          kind="main"
          icon={fileIcon}
          label={t('chooseFile')}
          onPress={() => void pickDocument(ANY_FILE).then(setSource, setError)}
        />
        {Boolean(error) && <Callout tone="bad" text={faultText(error)} />}
      </Card>
      <Card>
        <TextField
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          label={t('paste')}
          hint={t('pasteHint')}
          value={pasted}
          onChangeText={setPasted}
          style={{ maxHeight: 220 }}
        />
        <Button label={t('readPasted')} disabled={!pasted.trim()} onPress={() => setSource(pasted)} />
      </Card>
    </StaffScreen>
  );
}
