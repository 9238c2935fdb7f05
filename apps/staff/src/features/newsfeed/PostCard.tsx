import accountGroup from '@iconify-icons/mdi/account-group-outline';
import lock from '@iconify-icons/mdi/lock-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import trash from '@iconify-icons/mdi/trash-can-outline';
import { isWritten, mayChangePost } from '@rollbook/core/newsfeed/schema';
import { postLabel, postTime } from '@rollbook/core/newsfeed/text';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useAudienceText } from '@/src/features/audience/AudiencePicker';
import { useClassNames } from '@/src/features/audience/useClassNames';
import { useLanguage, useT } from '@/src/locales/language';
import { serverNow, useClock } from '@/src/state/clock';
import { useWorkspace } from '@/src/state/workspace';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { FailureNotice } from './FailedPosts';
import { POST_ICONS } from './post-icons';
import { PostContent } from './PostContent';
import { queuedOf } from './queue/entry';
import { postQueue } from './queue/store';
import type { FeedItem } from './useFeed';

interface Props extends Omit<FeedItem, 'id'> {
  onEdit: (post: FeedItem['post']) => void;
}

function Heading({ post, unsent }: Omit<Props, 'onEdit'>) {
  const language = useLanguage();
  const label = useClock((now) => postLabel(post, language, now));
  const classNames = useClassNames();
  const [pending, failed] = [useT('common')('pending'), useT('media')('failed')];
  return (
    <Row gap="md">
      <View style={styles.badge}>
        <Icon icon={POST_ICONS[post.type]} color="brightGold" />
      </View>
      <View style={styles.titles}>
        <Row spread wrap gap="xs">
          <Text variant="label">{label}</Text>
          {unsent && <Pill label={unsent.fault ? failed : pending} tone={unsent.fault ? 'bad' : 'waiting'} />}
        </Row>
        {post.className ? (
          <Text variant="heading" level={2} numberOfLines={3}>
            {post.otherClassIds.length > 0 ? classNames([post.classId, ...post.otherClassIds]) : post.className}
          </Text>
        ) : null}
        <Text variant="small" color="hint">{`${post.authorName} · ${postTime(post, language, serverNow())}`}</Text>
      </View>
    </Row>
  );
}

function Footing({ post, unsent, onEdit }: Props) {
  const t = useT('newsfeed');
  const [word, shared, audienceText] = [useT('postWords'), useT('common'), useAudienceText()];
  const { user, role } = useWorkspace();
  const [confirm, question] = useConfirm();
  const { run, failure } = useAction();
  const mayChange = mayChangePost(post, { userId: user.id, role }) && !unsent?.entry.deletes;

  async function remove() {
    if (await confirm({ title: t('deleteTitle'), text: t('deleteText'), action: shared('delete'), danger: true }))
      await postQueue().remove(queuedOf(post));
  }

  return (
    <>
      {failure}
      <Row gap="xs" style={styles.footing}>
        <Icon icon={post.wholeClass ? accountGroup : lock} size={18} color="bronze" />
        <Text variant="small" style={styles.titles}>
          {post.childNames.length > 0 ? word('onlyFor', { names: post.childNames.join(', ') }) : audienceText(post)}
        </Text>
        {mayChange && isWritten(post.type) && (
          <IconButton icon={pencil} label={t('editPost')} onPress={() => onEdit(post)} />
        )}
        {mayChange && <IconButton icon={trash} label={t('deletePost')} onPress={() => run(remove)} />}
      </Row>
      {question}
    </>
  );
}

export const PostCard = memo(function PostCard(props: Props) {
  const t = useT('newsfeed');
  const uploading = useT('media')('uploading');
  const { post, unsent } = props;
  return (
    <Card role="article" style={styles.card}>
      <Heading post={post} unsent={unsent} />
      <PostContent post={post} files={unsent?.entry.files} />
      {unsent?.progress !== undefined && (
        <Column gap="xs">
          <Text variant="small">{uploading}</Text>
          <ProgressBar value={unsent.progress} label={uploading} />
        </Column>
      )}
      {unsent?.fault ? (
        <FailureNotice unsent={unsent} />
      ) : (
        unsent?.entry.deletes && <Callout text={t('beingDeleted')} />
      )}
      <Footing {...props} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  badge: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.navy,
  },
  titles: { flex: 1, minWidth: 0 },
  footing: { minHeight: sizes.touch + space.xs, paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.divider },
});
