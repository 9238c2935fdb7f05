import plus from '@iconify-icons/mdi/plus';
import trash from '@iconify-icons/mdi/trash-can-outline';
import { MAX_LINES, typedAmountOf } from '@rollbook/core/billing/lines';
import { asDecimal, formatQuantity, readDecimal, readsTwoWays, sumMoney } from '@rollbook/core/shared/money';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormText } from '@/components/forms/FormField';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFaultText, useLanguage, useT } from '@/src/locales/language';
import { BLANK_LINE, type ChargesForm } from './charges';
import { TotalRow, useMoney } from './parts';

const FIGURES = ['qty', 'unitPrice'] as const;

function LineAmount({ form, index }: { form: ChargesForm; index: number }) {
  const money = useMoney();
  const amount = typedAmountOf(useWatch({ control: form.control, name: `lines.${index}` }));
  return amount && <Text variant="row">{money(amount)}</Text>;
}

/** Asks about a figure such as `1,500`, and writes the answer into the field. */
function WhichFigure({ form, name }: { form: ChargesForm; name: `lines.${number}.${'qty' | 'unitPrice'}` }) {
  const t = useT('invoices');
  const language = useLanguage();
  const typed = String(useWatch({ control: form.control, name })).trim();
  if (!readsTwoWays(typed)) return null;
  const whole = typed.replace(/\D/, '');
  const decimal = readDecimal(typed) ?? '';
  const above = Math.floor(Number(decimal)) + 1;
  const choose = (value: string) => () => form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  return (
    <Callout text={t('whichFigure', { typed })}>
      <Button kind="secondary" label={t('wholeFigure', { figure: whole })} onPress={choose(whole)} />
      <Button
        kind="secondary"
        label={t('decimalFigure', { figure: formatQuantity(decimal, language), above })}
        onPress={choose(asDecimal(decimal))}
      />
    </Callout>
  );
}

export function LineFields({ form }: { form: ChargesForm }) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        const title = t('line', { number });
        const aside = (
          <>
            <LineAmount form={form} index={index} />
            {fields.length > 1 && (
              <IconButton icon={trash} color="bad" label={t('removeLine', { number })} onPress={() => remove(index)} />
            )}
          </>
        );
        return (
          <Card key={id} role="group" aria-label={title} label={title} aside={aside}>
            <FormText form={form} name={`lines.${index}.description`} label={words('description')} />
            <Row style={styles.figures}>
              {FIGURES.map((name) => (
                <Column key={name} grow>
                  <FormText
                    form={form}
                    name={`lines.${index}.${name}`}
                    label={words(name)}
                    inputMode="decimal"
                    selectTextOnFocus
                  />
                </Column>
              ))}
            </Row>
            {FIGURES.map((name) => (
              <WhichFigure key={name} form={form} name={`lines.${index}.${name}`} />
            ))}
          </Card>
        );
      })}
      {fields.length < MAX_LINES && (
        <Button kind="secondary" icon={plus} label={t('addLine')} onPress={() => append(BLANK_LINE)} />
      )}
    </>
  );
}

/** The exact total of the lines whose figures are valid so far. */
export function LiveTotal({ form: { control } }: { form: ChargesForm }) {
  const money = useMoney();
  const faultText = useFaultText();
  const lines = useWatch({ control, name: 'lines' });
  const error = useFormState({ control, name: 'lines' }).errors.lines;
  const fault = error?.root?.message ?? error?.message;
  return (
    <>
      <TotalRow text={money(sumMoney(lines.flatMap((line) => typedAmountOf(line) ?? [])))} />
      {fault && <Callout tone="bad" text={faultText(fault)} />}
    </>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-start' } });
