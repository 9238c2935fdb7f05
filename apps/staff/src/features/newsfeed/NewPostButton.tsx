import plus from '@iconify-icons/mdi/plus';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useT } from '@/src/locales/language';
import { useModule } from '@/src/state/workspace';
import { colors, radii, shadows, sizes, space } from '@/src/theme/tokens';
import { POST_ICONS } from './post-icons';

const CHOICES = ['text', 'link', 'audio', 'document', 'video', 'photo', 'event', 'feedback'] as const;

/** The floating button, and the kinds of post that it offers. */
export function NewPostButton() {
  const t = useT('newsfeed');
  const word = useT('postWords');
  const hasEvents = useModule('events');
  const [open, setOpen] = useState(false);

  function choose(type: (typeof CHOICES)[number]) {
    setOpen(false);
    router.push(type === 'event' ? '/event/new' : `/post/new?type=${type}`);
  }

  return (
    <>
      <Touch aria-label={t('newPost')} onPress={() => setOpen(true)} style={styles.floating}>
        <Icon icon={plus} size={30} color="brightGold" />
      </Touch>
      {open && (
        <Dialog title={t('newPost')} onClose={() => setOpen(false)}>
          <Row wrap style={styles.choices}>
            {CHOICES.filter((type) => type !== 'event' || hasEvents).map((type) => (
              <Touch key={type} onPress={() => choose(type)} style={styles.choice}>
                <Icon icon={POST_ICONS[type]} size={28} color="bronze" />
                <Text variant="row" center>
                  {word(type)}
                </Text>
              </Touch>
            ))}
          </Row>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: sizes.rim,
    borderColor: colors.gold,
    backgroundColor: colors.navy,
    boxShadow: shadows.raised,
  },
  choices: { alignItems: 'stretch' },
  choice: {
    flexBasis: '45%',
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: radii.row,
    borderWidth: sizes.rim,
    borderColor: colors.rim,
    backgroundColor: colors.inset,
  },
});
