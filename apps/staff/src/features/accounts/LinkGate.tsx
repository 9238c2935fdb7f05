import { accountsApi } from '@rollbook/core/accounts/api';
import { linkTokenSchema, type Link } from '@rollbook/core/accounts/schema';
import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { LoadState } from '@/components/ui/Loaded';
import { useFaultText, useT } from '@/src/locales/language';
import { ApiError } from '@/src/services/api-error';
import { useApi } from '@/src/services/queries';
import { Doorway } from './Doorway';

/** Goes where the person now belongs, and takes the token out of the history. */
export const leaveLink = () => router.replace('/');

interface Props<Purpose extends Link['purpose']> {
  purposes: Purpose[];
  children: (link: Extract<Link, { purpose: Purpose }>, token: string) => ReactNode;
}

/** Reads the one-use link in the address's fragment, and shows its screen only while the link is good. */
export function LinkGate<Purpose extends Link['purpose']>({ purposes, children }: Props<Purpose>) {
  const t = useT('accounts');
  const faultText = useFaultText();
  const token = useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
  const wellFormed = linkTokenSchema.safeParse({ token }).success;
  const query = useApi(accountsApi.describeLink, { body: { token } }, { enabled: wellFormed });
  const link = query.data as Extract<Link, { purpose: Purpose }> | undefined;
  if (link && purposes.includes(link.purpose)) return <Fragment key={token}>{children(link, token)}</Fragment>;

  const dead =
    !wellFormed || link !== undefined || (query.error instanceof ApiError && query.error.code === 'linkDead');
  return (
    <Doorway>
      {dead ? (
        <>
          <Callout tone="bad" text={faultText('linkDead')} />
          <Button kind="main" label={t('continue')} onPress={leaveLink} />
        </>
      ) : (
        <LoadState query={query} />
      )}
    </Doorway>
  );
}
