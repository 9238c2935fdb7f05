import { accountsApi } from '@rollbook/core/accounts/api';
import type { Link, Profile } from '@rollbook/core/accounts/schema';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { Doorway } from '@/src/features/accounts/Doorway';
import { PasswordSignInForm, SignUpForm } from '@/src/features/accounts/forms';
import { leaveLink, LinkGate } from '@/src/features/accounts/LinkGate';
import { ProviderButton } from '@/src/features/accounts/provider/ProviderButton';
import { SignOutButton } from '@/src/features/settings/SignOutButton';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { refreshProfile } from '@/src/services/session';
import { useSession } from '@/src/state/session';

interface Props {
  token: string;
  /** Missing for a link that only opens sign-up. */
  invitation?: Extract<Link, { purpose: 'invite' }>;
}

function WithAccount({ token, invitation, profile: { user, workspace } }: Props & { profile: Profile }) {
  const t = useT('accounts');
  const { run, busy, failure } = useAction();

  async function join() {
    try {
      await request(accountsApi.join, { body: { token } });
      await refreshProfile();
    } catch (error) {
      // Only the reply may have been lost, now or at an earlier attempt.
      if (!(await refreshProfile()).workspace) throw error;
    }
    leaveLink();
  }

  return (
    <>
      <Text>{t('signedInAs', user)}</Text>
      {workspace && !busy && <Callout text={t('belongsTo', { institution: workspace.institution.name })} />}
      {failure}
      {!workspace || busy ? (
        <Button
          kind="main"
          label={t(invitation ? 'join' : 'createInstitution')}
          busy={busy}
          onPress={() => run(join)}
        />
      ) : (
        <Button kind="secondary" label={t('continue')} onPress={leaveLink} />
      )}
      <SignOutButton />
    </>
  );
}

function Join({ token, invitation }: Props) {
  const t = useT('accounts');
  const profile = useSession((state) => state.profile);
  const [hasAccount, setHasAccount] = useState(false);
  const label = invitation && t(invitation.role === 'manager' ? 'invitedAsManager' : 'invitedAsTeacher');
  return (
    <Doorway label={label} title={invitation?.institutionName ?? t('createAccount')}>
      {profile ? (
        <WithAccount token={token} invitation={invitation} profile={profile} />
      ) : (
        <>
          {hasAccount ? (
            <PasswordSignInForm email={invitation?.email} />
          ) : (
            <SignUpForm
              action={t(invitation ? 'createAndJoin' : 'createAccount')}
              email={invitation?.email}
              inviteToken={token}
              onDone={leaveLink}
            />
          )}
          <ProviderButton inviteToken={token} onDone={leaveLink} />
          <Button
            kind="plain"
            label={t(hasAccount ? 'createAccount' : 'haveAccount')}
            onPress={() => setHasAccount(!hasAccount)}
          />
        </>
      )}
    </Doorway>
  );
}

export function JoinScreen() {
  return (
    <LinkGate purposes={['invite', 'signUp']}>
      {(link, token) => <Join token={token} invitation={link.purpose === 'invite' ? link : undefined} />}
    </LinkGate>
  );
}
