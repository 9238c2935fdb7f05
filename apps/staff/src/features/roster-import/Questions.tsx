import { ALL_SITES, type ImportResult, type Question } from '@rollbook/core/roster-import/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { DateOrder } from '@rollbook/core/shared/typed-date';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choices';
import { useFormats, useT } from '@/src/locales/language';
import type { Answers } from './upload';

const FIELDS = ['encoding', 'dateOrder', 'nameOrder', 'site', 'contactOwner', 'firstNamed', 'sharedAddress'] as const;

/** The answers that are not quoted from the file. */
const WORDED = {
  [ALL_SITES]: 'allSites',
  all: 'everyone',
  mother: 'mother',
  father: 'father',
  drop: 'drop',
  keep: 'keep',
} as const;

interface Props {
  list: ImportResult;
  /** The name of the location that the list goes into. */
  location: string;
  answers: Answers;
  onAnswer: (changed: Answers) => void;
}

/** Each option shows how it would read an example from the file. An answered question stays, so that it can be changed. */
export function Questions({ list, location, answers, onAnswer }: Props) {
  const t = useT('rosterImport');
  const formats = useFormats();

  function optionsOf({ field, options = [] }: Question) {
    const labelled = options.map(({ value, reading: [first, second] }) => {
      if (field !== 'dateOrder')
        return { value, label: second ?? first ?? t(`answer.${WORDED[value as keyof typeof WORDED]}`) };
      return { value, label: first ? formats.date(first as LocalDate) : t(`order.${value as DateOrder}`) };
    });
    return labelled.filter(({ label }, index) => labelled.findIndex((other) => other.label === label) === index);
  }

  return FIELDS.map((field) => {
    const question = [...list.questions, ...list.answered].find((each) => each.field === field);
    if (!question) return null;
    const title = t(`ask.${field}`, { example: question.example ?? '', location });
    return (
      <Card key={field} title={title}>
        <Choice
          hideLabel
          label={title}
          hint={t(field === 'site' ? 'siteHint' : 'forWholeList')}
          options={optionsOf(question)}
          value={answers[field]}
          onChange={(value) => onAnswer({ [field]: value })}
        />
      </Card>
    );
  });
}
