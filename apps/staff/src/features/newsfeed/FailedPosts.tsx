import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { BacklogRow } from '@/src/backlog/BacklogRow';
import { useClashText } from '@/src/backlog/useClashText';
import { goToSection } from '@/src/features/frame/navigation';
import { useT } from '@/src/locales/language';
import type { Unsent } from './queue/entry';
import { postQueue, usePostQueue } from './queue/store';

/** Why a post did not reach the server, with Retry and Discard. */
export function FailureNotice({ unsent: { entry, fault } }: { unsent: Unsent }) {
  const t = useT('newsfeed');
  const shared = useT('common');
  const cause = useClashText()(fault, fault?.theirs?.body);
  const useMine = useT('sync')('useMine');
  const [confirm, question] = useConfirm();
  const { run, failure } = useAction();

  async function discard() {
    if (await confirm({ title: shared('discardTitle'), action: shared('discard'), danger: true }))
      await postQueue().discard(entry.post.id);
  }

  return (
    <>
      <Callout
        tone="bad"
        text={t(entry.deletes ? 'notDeleted' : entry.publishes ? 'notPublished' : 'notChanged', { cause })}
      >
        <Row wrap>
          <Button
            grow
            label={fault?.theirs ? useMine : shared('retry')}
            onPress={() => run(() => postQueue().retry(entry.post.id))}
          />
          <Button grow kind="secondary" label={shared('discard')} onPress={() => run(discard)} />
        </Row>
      </Callout>
      {failure}
      {question}
    </>
  );
}

function FailedPosts() {
  const word = useT('postWords');
  const failed = [...usePostQueue((state) => state.unsent).values()].filter((each) => each.fault);
  return failed.map((unsent) => (
    <Card key={unsent.entry.id} label={word(unsent.entry.post.type)}>
      <Text variant="long" numberOfLines={3}>
        {unsent.entry.post.body || unsent.entry.post.url || unsent.entry.files.map((file) => file.name).join(', ')}
      </Text>
      <FailureNotice unsent={unsent} />
    </Card>
  ));
}

/** For the sync screen, which is there also while Newsfeed is off. */
export function UnsentPosts() {
  const t = useT('sync');
  const unsent = [...usePostQueue((state) => state.unsent).values()];
  return (
    <>
      <BacklogRow
        title={t('posts', { count: unsent.length })}
        unsent={unsent}
        onPress={() => goToSection('/newsfeed')}
      />
      <FailedPosts />
    </>
  );
}
