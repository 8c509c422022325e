import { DAY_MS, HOUR_MS, MINUTE_MS } from '@driver-alert/core';
import { Card, type CardProps } from './controls';
import { act, ask, worldStore } from './world';

const JUMPS_MS = {
  '1 min': MINUTE_MS,
  '11 min': 11 * MINUTE_MS,
  '1 h': HOUR_MS,
  '6 h': 6 * HOUR_MS,
  '1 day': DAY_MS,
};

export function Clock({ simulation, world: { timeZone } }: CardProps) {
  const time = new Date(simulation.phone.clock.now()).toLocaleString(undefined, {
    timeZone,
    weekday: 'long',
    hour: 'numeric',
    minute: '2-digit',
  });
  const jump = async (byMs: number) => worldStore.setState({ world: await ask('clock', { byMs }) });
  return (
    <Card title="Clock" aside={time}>
      <div className="buttons">
        {Object.entries(JUMPS_MS).map(([label, byMs]) => (
          <button key={label} onClick={() => act(() => jump(byMs))}>
            +{label}
          </button>
        ))}
      </div>
    </Card>
  );
}

export function Mail({ world, onOpen }: CardProps & { onOpen: (path: string) => void }) {
  return (
    <Card title="Mail">
      {world.mails.length === 0 && (
        <p className="muted">Sign in with any address, and its code arrives here.</p>
      )}
      {world.mails.map(({ number, to, subject, text, code }) => {
        const path = /https?:\/\/[^/\s]+(\S*)/.exec(text)?.[1];
        return (
          <article key={number} className="mail">
            <details>
              <summary>
                {code ? <code>{code}</code> : subject}
                <small>{to}</small>
              </summary>
              <p>{text}</p>
            </details>
            {path && <button onClick={() => onOpen(path)}>Open link</button>}
          </article>
        );
      })}
    </Card>
  );
}
