import type { Hours } from '@driver-alert/core';
import { useDevice } from '../../../runtime';
import { Field, ListRow, presentSheet, Section } from '../../../ui';
import { describeDay, WEEK } from '../words';
import { DaySheet } from './DaySheet';

interface HoursFieldProps {
  value: Hours[];
  onChange: (openings: Hours[]) => void;
}

export function HoursField({ value: openings, onChange }: HoursFieldProps) {
  const { locale } = useDevice();

  async function edit(day: number, name: string) {
    const edited = await presentSheet<Hours[]>((close) => (
      <DaySheet day={day} title={name} openings={openings} onClose={close} />
    ));
    if (edited) onChange(edited);
  }

  return (
    <Field label="Opening hours" hint="Set one day, and copy it to the others.">
      <Section>
        {WEEK.map(({ day, name }) => (
          <ListRow
            key={day}
            title={name}
            value={describeDay(openings, day, locale)}
            chevron
            onPress={() => void edit(day, name)}
          />
        ))}
      </Section>
    </Field>
  );
}
