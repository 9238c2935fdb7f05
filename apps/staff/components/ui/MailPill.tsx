import { useT } from '@/src/locales/language';
import { Pill } from './Pill';

const PILLS = {
  none: { label: 'notEmailed', tone: 'neutral' },
  queued: { label: 'emailQueued', tone: 'waiting' },
  sent: { label: 'emailed', tone: 'good' },
  failed: { label: 'emailFailed', tone: 'bad' },
} as const;

/** What became of a mail. Without a state, none was sent. */
export function MailPill({ state }: { state: 'queued' | 'sent' | 'failed' | null | undefined }) {
  const t = useT('common');
  const { label, tone } = PILLS[state ?? 'none'];
  return <Pill label={t(label)} tone={tone} />;
}
