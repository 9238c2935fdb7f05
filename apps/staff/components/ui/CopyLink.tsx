import contentCopy from '@iconify-icons/mdi/content-copy';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useT } from '@/src/locales/language';
import { Button } from './Button';
import { TextField } from './Field';

/** A link to hand on. It is shown too, for a device that does not allow copying. */
export function CopyLink({ label, url }: { label: string; url: string }) {
  const t = useT('common');
  const [copied, setCopied] = useState<string>();
  const copy = () =>
    void setStringAsync(url).then(
      (done) => done && setCopied(url),
      () => undefined,
    );
  return (
    <>
      <TextField label={label} value={url} readOnly selectTextOnFocus />
      <Button icon={contentCopy} label={t(copied === url ? 'copied' : 'copyLink')} onPress={copy} />
    </>
  );
}
