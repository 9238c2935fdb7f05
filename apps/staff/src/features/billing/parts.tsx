import type { Invoice, InvoiceStatus } from '@rollbook/core/billing/schema';
import { STATUS_TONES } from '@rollbook/core/billing/text';
import { formatMoney } from '@rollbook/core/shared/money';
import { Row } from '@/components/layout/Flex';
import { Field } from '@/components/ui/Field';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLanguage, useT } from '@/src/locales/language';
import { useLocation, useWorkspace } from '@/src/state/workspace';

/** Formats an amount, in the institution's currency unless an invoice has its own. */
export function useMoney(own?: string) {
  const language = useLanguage();
  const { currency } = useWorkspace().institution;
  return (amount: string) => formatMoney(amount, own ?? currency, language);
}

/** Names an invoice in a question: "INV-0001 · Anna Adler · €335.50". */
export function useCaption() {
  const language = useLanguage();
  return ({ number, childName, total, currency }: Invoice) =>
    [number, childName, formatMoney(total, currency, language)].filter(Boolean).join(' · ');
}

export function useTimeZoneOf({ locationId }: Invoice) {
  const here = useLocation();
  return (useWorkspace().locations.find(({ id }) => id === locationId) ?? here).timeZone;
}

/** The child of a sent invoice or of a plan, who can no longer be changed. */
export function FixedChild({ name, error }: { name: string; error: string | undefined }) {
  return (
    <Field label={useT('invoiceWords')('child')} error={error}>
      <Text variant="row">{name}</Text>
    </Field>
  );
}

export function StatusPill({ status }: { status: InvoiceStatus }) {
  return <Pill label={useT('invoiceWords')(status)} tone={STATUS_TONES[status]} />;
}

export function TotalRow({ text }: { text: string }) {
  return (
    <Row wrap spread role="status">
      <Text variant="heading">{useT('invoiceWords')('total')}</Text>
      <Text variant="title">{text}</Text>
    </Row>
  );
}
