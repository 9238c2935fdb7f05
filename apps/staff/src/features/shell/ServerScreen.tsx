import { getLinkingURL } from 'expo-linking';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { Doorway } from '@/src/features/accounts/Doorway';
import { useFaultText, useT } from '@/src/locales/language';
import { chooseServer, useServerChoice } from '@/src/services/server-choice';
import { SERVER_URL } from '@/src/services/server-url';

const EXAMPLE = 'rollbook.example.com';

/** A link that opened the app only fills in the field, since anybody can send one. */
const suggestion = () => SERVER_URL || (/^https:.*/.exec(getLinkingURL() ?? '')?.[0] ?? '');

/** The first screen of a phone build that has no address built in. */
export function ServerScreen() {
  const [t, shared] = [useT('server'), useT('common')];
  const faultText = useFaultText();
  const [typed, setTyped] = useState(suggestion);
  const { run, busy, error } = useAction();
  const connect = () => run(() => chooseServer(typed));
  return (
    <Doorway title={t('title')}>
      <Text variant="long">{t('about')}</Text>
      <TextField
        label={t('address')}
        placeholder={EXAMPLE}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={connect}
        error={error ? faultText(error) : undefined}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button kind="main" label={t('connect')} busy={busy} onPress={connect} />
      {SERVER_URL !== '' && (
        <Button kind="plain" label={shared('cancel')} onPress={() => useServerChoice.setState({ asking: false })} />
      )}
    </Doorway>
  );
}
