import { useMemo } from 'react';
import type { FieldProps } from '@/components/ui/Field';
import { LoadState } from '@/components/ui/Loaded';
import { Select } from '@/components/ui/Select';
import { useAtlas } from './useAtlas';

interface Props extends FieldProps {
  value: string;
  onChange: (timeZone: string) => void;
}

/** Each zone shows its country, so that it can be searched for in the reader's language. */
export function TimeZoneSelect({ value, ...field }: Props) {
  const places = useAtlas();
  const options = useMemo(() => {
    const { timeZones = [], countries = [] } = places.data ?? {};
    const names = new Map<string | null, string>(countries.map(({ code, name }) => [code, name]));
    const listed = !value || timeZones.some((zone) => zone.name === value);
    return (listed ? timeZones : [{ name: value, country: null }, ...timeZones]).map(({ name, country }) => ({
      value: name,
      label: [name.replaceAll('_', ' '), names.get(country)].filter(Boolean).join(' · '),
    }));
  }, [places.data, value]);
  return (
    <>
      <Select {...field} value={value} options={options} />
      {places.isError && !places.data && <LoadState query={places} />}
    </>
  );
}
