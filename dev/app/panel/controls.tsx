import type { ReactNode } from 'react';
import type { PanelWorld } from '../../panelApi';
import type { Simulation } from '../simulation';

export interface CardProps {
  simulation: Simulation;
  world: PanelWorld;
}

export function Card(props: { title: string; aside?: ReactNode; children: ReactNode }) {
  return (
    <section className="card" aria-label={props.title}>
      <header>
        <h2>{props.title}</h2>
        <span className="muted">{props.aside}</span>
      </header>
      {props.children}
    </section>
  );
}

export function Switch(props: { label: string; isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <label className="line">
      {props.label}
      <input
        type="checkbox"
        role="switch"
        checked={props.isOn}
        onChange={(event) => props.onChange(event.target.checked)}
      />
    </label>
  );
}

export function Choice<Value extends string>(props: {
  label: string;
  options: Record<Value, string>;
  value: string;
  onChange: (value: NoInfer<Value>) => void;
}) {
  return (
    <div className="line" role="group" aria-label={props.label}>
      {props.label}
      <span className="choice">
        {(Object.keys(props.options) as Value[]).map((value) => (
          <button
            key={value}
            aria-pressed={value === props.value}
            onClick={() => props.onChange(value)}
          >
            {props.options[value]}
          </button>
        ))}
      </span>
    </div>
  );
}
