import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import type * as z from 'zod';
import { ApiError } from '@/src/services/api-error';
import type { Values as FaultValues } from '@rollbook/core/locales/translator';
import { clashSchema, type Seen } from '@rollbook/core/shared/merge-edit';

/** What `onSubmit` answers when the person has backed out of a question. The form stays unsaved. */
export const NOT_SAVED = Symbol('not saved');

export interface Form<Values extends FieldValues> extends UseFormReturn<Values, unknown, unknown> {
  submit: () => void;
  busy: boolean;
  /** Why the last attempt failed. */
  failure: unknown;
  /** What the server sent to fill in the texts of its field errors, such as a limit. */
  faultValues: FaultValues | undefined;
  /** What somebody else stored meanwhile, by the path of each field that clashed. */
  theirs: Record<string, unknown>;
  /** True while closing would lose typed text. */
  isUnsaved: () => boolean;
}

interface Options<Values extends FieldValues, Parsed> {
  /** The endpoint's own schema, so that the form and the server agree. */
  schema: z.ZodType<Parsed, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /**
   * May close the form or navigate when it has saved. What it throws is shown, by field where the server names one.
   * An edit sends `seen` along, so that the server overwrites only what the person changed (see `mergeEdit`).
   */
  onSubmit: (values: Parsed, seen: Seen) => Promise<unknown>;
}

export function useForm<Values extends FieldValues, Parsed>({
  schema,
  defaults,
  onSubmit,
}: Options<Values, Parsed>): Form<Values> {
  const form = useHookForm<Values, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues: defaults });
  const [failure, setFailure] = useState<unknown>();
  const [faultValues, setFaultValues] = useState<FaultValues>();
  const [clash, setClash] = useState<z.output<typeof clashSchema>>();
  const saving = useRef(false);
  const { isDirty, isSubmitting } = form.formState;

  /** The values that the person started from, in the format that is sent. Null stands for those that JSON would drop. */
  function seenValues(): Seen {
    const shown = form.formState.defaultValues;
    const parsed = schema.safeParse(shown).data ?? shown ?? {};
    return JSON.parse(JSON.stringify(parsed, (_, value: unknown) => value ?? null)) as Seen;
  }

  async function save(values: Parsed) {
    if (saving.current) return;
    saving.current = true;
    setFailure(undefined);
    try {
      if ((await onSubmit(values, clash?.seen ?? seenValues())) === NOT_SAVED) return;
      setClash(undefined);
      form.reset(form.getValues());
    } catch (error) {
      const met = error instanceof ApiError && clashSchema.safeParse(error.body).data;
      if (met) setClash(met);
      const fields = Object.entries((error instanceof ApiError && error.fields) || {});
      const shown = fields.filter(([path]) => form.getValues(path as Path<Values>) !== undefined);
      for (const [path, code] of shown) form.setError(path as Path<Values>, { message: code });
      setFaultValues(error instanceof ApiError ? error.values : undefined);
      setFailure(shown.length > 0 && !met ? 'invalid' : error);
    } finally {
      saving.current = false;
    }
  }

  return {
    ...(form as UseFormReturn<Values, unknown, unknown>),
    submit: () => void form.handleSubmit(save, () => setFailure('invalid'))(),
    busy: isSubmitting,
    failure,
    faultValues,
    theirs: clash?.theirs ?? {},
    isUnsaved: () => isDirty && !saving.current,
  };
}

/** The id for a record that a form creates, so that saving again after a lost reply makes no second one. */
export const useNewId = () => useState(() => uuid())[0];
