import { NavigationRouteContext, useNavigation } from '@react-navigation/native';
import { use, useCallback, useState } from 'react';
import type * as z from 'zod';

/**
 * `useState` for a screen's filter, date or view, kept in the address as `?name=value` so that a reload and Back return
 * to it. A change adds no step to Back. An address whose value is missing or does not fit the schema gives `fallback`,
 * and setting `fallback` or undefined takes the value out of the address.
 */
export function useAddressState<Value extends string, Fallback extends Value | undefined = undefined>(
  name: string,
  schema: z.ZodType<Value>,
  fallback?: Fallback,
): [Value | Fallback, (next: Value | undefined) => void] {
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const params = use(NavigationRouteContext)?.params as Record<string, unknown> | undefined;
  const inAddress = params?.[name];
  // The address follows a moment later, which is too late for a field that is being typed in.
  const [held, setHeld] = useState({ value: inAddress, inAddress });
  if (held.inAddress !== inAddress) setHeld({ value: inAddress, inAddress });

  const set = useCallback(
    (next: Value | undefined) => {
      const value = next === fallback ? undefined : next;
      setHeld((before) => ({ ...before, value }));
      navigation.setParams({ [name]: value });
    },
    [navigation, name, fallback],
  );
  return [schema.safeParse(held.value).data ?? (fallback as Fallback), set];
}
