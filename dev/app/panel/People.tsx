import { useStore } from 'zustand';
import { DEMO_PEOPLE, emailOf } from '../../demo/people';
import { Card, type CardProps } from './controls';
import { act, ask } from './world';

export function People({ simulation }: CardProps) {
  const { session } = simulation.runtime;
  const email = useStore(session.store, ({ account }) => account?.profile.getState().user.email);
  const anotherTab = (
    <a href={location.href} target="_blank" rel="noreferrer">
      Open a second phone
    </a>
  );
  return (
    <Card title="Sign in as" aside={anotherTab}>
      <div className="people">
        {DEMO_PEOPLE.map(({ name, role }) => (
          <button
            key={name}
            aria-pressed={email === emailOf(name)}
            onClick={() => act(async () => session.signIn(await ask('code', { name })))}
          >
            <span className="avatar" aria-hidden>
              {name[0]}
            </span>
            {name}
            <small>{role}</small>
          </button>
        ))}
      </div>
    </Card>
  );
}
