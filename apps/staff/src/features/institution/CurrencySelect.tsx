import { useMemo } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import { useT } from '@/src/locales/language';
import { useAtlas } from './useAtlas';

interface Props extends Pick<FieldProps, 'error'> {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencySelect({ value, ...field }: Props) {
  const t = useT('accounts');
  const currencies = useAtlas().data?.currencies;
  const options = useMemo(() => {
    const listed = (currencies ?? []).map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
    return !value || listed.some((option) => option.value === value) ? listed : [{ value, label: value }, ...listed];
  }, [currencies, value]);
  return <Select {...field} label={t('currency')} hint={t('currencyHint')} value={value} options={options} />;
}
