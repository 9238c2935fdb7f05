import { fullName, namesakesIn, sortedByName } from '@rollbook/core/children/names';
import { WHOLE_CLASS, type Audience } from '@rollbook/core/shared/audience';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { Column } from '@/components/layout/Flex';
import { Choice, Choices } from '@/components/ui/Choices';
import { Loaded } from '@/components/ui/Loaded';
import { useRegister } from '@/src/features/attendance/sync/hooks';
import { useFormats, useT } from '@/src/locales/language';

interface Props {
  classId: string;
  /** In the class's location. */
  today: LocalDate;
  value: Audience;
  onChange: (audience: Audience) => void;
  /** The error of `childIds`. */
  error?: string;
}

function Children({ classId, today, value: { childIds }, onChange, error }: Props) {
  const t = useT('media');
  const formats = useFormats();
  return (
    <Loaded query={useRegister(classId, { from: today, to: today })}>
      {({ children }) => {
        // A class's audience includes the children who will start in it.
        const listed = children.filter(
          ({ id, spans }) => spans.some(({ to }) => !to || to >= today) || childIds.includes(id),
        );
        const namesakes = namesakesIn(listed);
        const options = sortedByName(listed, formats).map((child) => ({
          value: child.id,
          label: namesakes.has(child.id) ? `${fullName(child)} · ${formats.date(child.birthDate)}` : fullName(child),
        }));
        // Nobody may be in the audience unseen.
        const leavers = childIds.filter((id) => !listed.some((child) => child.id === id));
        return (
          <Choices
            label={t('whichChildren')}
            hint={listed.length === 0 ? t('noChildren') : undefined}
            error={error}
            options={[...options, ...leavers.map((value) => ({ value, label: t('leaver') }))]}
            value={childIds}
            onChange={(chosen) => onChange({ wholeClass: false, childIds: chosen })}
          />
        );
      }}
    </Loaded>
  );
}

/** The whole class, or chosen children. The names come from the register, and so are there offline. */
export function AudiencePicker(props: Props) {
  const t = useT('media');
  const { value, onChange } = props;
  return (
    <Column>
      <Choice
        label={t('audience')}
        options={[
          { value: true, label: t('wholeClass') },
          { value: false, label: t('chosenChildren') },
        ]}
        value={value.wholeClass}
        onChange={(wholeClass) => onChange(wholeClass ? WHOLE_CLASS : { ...value, wholeClass })}
      />
      {!value.wholeClass && <Children {...props} />}
    </Column>
  );
}

/** "Whole class" or "3 children". */
export function useAudienceText() {
  const t = useT('media');
  return ({ wholeClass, childIds }: Audience) =>
    wholeClass ? t('wholeClass') : t('children', { count: childIds.length });
}
