import { useStore } from 'zustand';
import { Card, Switch, type CardProps } from './controls';

const SHOWN_LINES = 30;

export function Voice({ simulation: { phone } }: CardProps) {
  const { spoken, isListening, isAloud } = useStore(phone.store);
  const lines = spoken.map((text, number) => ({ text, number })).slice(-SHOWN_LINES);
  return (
    <Card title="Voice" aside={isListening && <span className="live">Listening</span>}>
      <ol className="spoken" aria-label="Spoken lines" tabIndex={0}>
        {lines.reverse().map(({ text, number }) => (
          <li key={number}>{text}</li>
        ))}
        {lines.length === 0 && <li className="muted">What the app says appears here.</li>}
      </ol>
      <form className="buttons" action={(form) => phone.say(form.get('words') as string)}>
        <input
          name="words"
          aria-label="Words to say to the assistant"
          placeholder={isListening ? 'Nearest gas station' : "Tap the app's microphone first"}
          autoComplete="off"
        />
        <button disabled={!isListening}>Say</button>
      </form>
      <Switch
        label="Speak aloud"
        isOn={isAloud}
        onChange={(isOn) => phone.store.setState({ isAloud: isOn })}
      />
    </Card>
  );
}
