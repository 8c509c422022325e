import { clockToText, DAY_END, DAY_START, parseOpening, type Hours } from '@driver-alert/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../runtime';
import {
  Button,
  Chip,
  Column,
  Field,
  IconButton,
  Row,
  Segmented,
  Sheet,
  space,
  TextField,
} from '../../../ui';
import { isAllDay, WEEK } from '../words';
import { USUAL_OPENING } from './businessForm';

const MAX_OPENINGS_PER_DAY = 3;

const MODES = [
  { value: 'closed', label: 'Closed' },
  { value: 'hours', label: 'Set hours' },
  { value: 'allDay', label: '24 hours' },
] as const;

type Typed = Omit<Hours, 'day'>;

interface OpeningFieldsProps {
  typed: Typed;
  showsErrors: boolean;
  onChange: (typed: Typed) => void;
  onRemove?: () => void;
}

function OpeningFields({ typed, showsErrors, onChange, onRemove }: OpeningFieldsProps) {
  const { opening, errors } = parseOpening(typed, useDevice().locale);
  const isOvernight = opening && opening.close < opening.open;
  return (
    <Row gap="sm" style={styles.opening}>
      {(['open', 'close'] as const).map((end) => (
        <Column key={end} grow>
          <TextField
            label={end === 'open' ? 'Opens' : 'Closes'}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            selectTextOnFocus
            value={typed[end]}
            hint={end === 'close' && isOvernight ? 'The next day' : undefined}
            error={showsErrors ? errors?.[end] : undefined}
            onChangeText={(text) => onChange({ ...typed, [end]: text })}
          />
        </Column>
      ))}
      {onRemove && (
        // A blank label keeps it level with the inputs.
        <Field label=" ">
          <IconButton label="Remove these hours" icon={IconX} onPress={onRemove} />
        </Field>
      )}
    </Row>
  );
}

interface DaySheetProps {
  day: number;
  title: string;
  /** Of the whole week, as is the answer. */
  openings: Hours[];
  onClose: (openings?: Hours[]) => void;
}

export function DaySheet({ day, title, openings, onClose }: DaySheetProps) {
  const { locale } = useDevice();
  const own = openings.filter((opening) => opening.day === day);
  const timed = own.filter((opening) => !isAllDay(opening));
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>(
    own.some(isAllDay) ? 'allDay' : 'hours',
  );
  const [typed, setTyped] = useState(() =>
    (timed.length > 0 ? timed : [USUAL_OPENING]).map(({ open, close }) => ({
      open: clockToText(open, locale),
      close: clockToText(close, locale),
    })),
  );
  const [days, setDays] = useState([day]);
  const [showsErrors, setShowsErrors] = useState(false);

  function finish() {
    const filled = typed.filter(({ open, close }, index) => index === 0 || (open + close).trim());
    const parsed = filled.map((each) => parseOpening(each, locale).opening);
    const times: typeof parsed = {
      closed: [],
      hours: parsed,
      allDay: [{ open: DAY_START, close: DAY_END }],
    }[mode];
    setShowsErrors(true);
    if (!times.every((opening) => opening !== undefined)) return;
    onClose([
      ...openings.filter((opening) => !days.includes(opening.day)),
      ...days.flatMap((each) => times.map((opening) => ({ ...opening, day: each }))),
    ]);
  }

  const toggle = (other: number) =>
    setDays(days.includes(other) ? days.filter((each) => each !== other) : [...days, other]);

  return (
    <Sheet
      title={title}
      footer={<Button label="Done" onPress={finish} />}
      onClose={() => onClose()}
    >
      <Segmented label="Hours" options={MODES} value={mode} onChange={setMode} />
      {mode === 'hours' && (
        <>
          {typed.map((opening, index) => (
            <OpeningFields
              key={index}
              typed={opening}
              showsErrors={showsErrors}
              onChange={(changed) =>
                setTyped(typed.map((each) => (each === opening ? changed : each)))
              }
              onRemove={
                typed.length > 1
                  ? () => setTyped(typed.filter((each) => each !== opening))
                  : undefined
              }
            />
          ))}
          {typed.length < MAX_OPENINGS_PER_DAY && (
            <Button
              label="Add more hours"
              icon={IconPlus}
              kind="plain"
              onPress={() => setTyped([...typed, { open: '', close: '' }])}
            />
          )}
        </>
      )}
      <Field label="Copy to">
        <Row wrap style={styles.days}>
          {WEEK.filter((other) => other.day !== day).map((other) => (
            <Chip
              key={other.day}
              label={other.name.slice(0, 3)}
              selected={days.includes(other.day)}
              onPress={() => toggle(other.day)}
            />
          ))}
        </Row>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  opening: { alignItems: 'flex-start' },
  days: { columnGap: space.sm },
});
