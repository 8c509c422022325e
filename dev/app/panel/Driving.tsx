import { KPH_PER_MPS } from '@driver-alert/core';
import { useStore } from 'zustand';
import { travel } from '../../path';
import { readGpx } from '../../replay/gpx';
import { Card, Switch, type CardProps } from './controls';
import { act, ask } from './world';

export function parkAtStart({ simulation, world }: CardProps): void {
  const [start] = world.demoDrive;
  if (!start) return;
  simulation.car.place({ ...start, headingDeg: travel(start, world.demoDrive, 1).headingDeg });
}

export function Driving(props: CardProps) {
  const { car, runtime } = props.simulation;
  const account = useStore(runtime.session.store, (session) => session.account);
  const { position, speedKph, followsRoute, hasSignal } = useStore(car.store);
  const hasRoute = car.hasRoute();

  async function startDemoDrive() {
    // A hazard alerts once in a trip, so each demo drive is a new one.
    account?.drive.endTrip();
    parkAtStart(props);
    account?.drive.startAlerts();
    car.drive(props.world.demoDrive);
    await ask('hazards', {});
  }

  return (
    <Card title="Car" aside={`${Math.round((position?.speedMps ?? 0) * KPH_PER_MPS)} km/h`}>
      <div className="buttons">
        {hasRoute ? (
          <>
            <button className="primary" disabled={followsRoute} onClick={car.followRoute}>
              Drive the route
            </button>
            <button onClick={car.leaveRoute}>Leave the route</button>
          </>
        ) : (
          <button className="primary" disabled={!account} onClick={() => act(startDemoDrive)}>
            Start the demo drive
          </button>
        )}
        <button onClick={car.stop}>Stop</button>
      </div>
      {!hasRoute && (
        <p className="muted">It passes three hazards. Start a route in the app to drive that.</p>
      )}
      <label className="line">
        Speed
        <input
          type="range"
          min={5}
          max={160}
          step={5}
          value={speedKph}
          onChange={(event) => car.store.setState({ speedKph: event.target.valueAsNumber })}
        />
        <output>{speedKph} km/h</output>
      </label>
      <Switch
        label="GPS signal"
        isOn={hasSignal}
        onChange={(isOn) => car.store.setState({ hasSignal: isOn })}
      />
      <div className="buttons">
        <button onClick={() => parkAtStart(props)}>Back to the start</button>
        <label className="button">
          Play a GPX file
          <input
            type="file"
            accept=".gpx"
            onChange={({ target }) => {
              const file = target.files?.[0];
              if (file) act(async () => car.play(readGpx(await file.text())));
              target.value = '';
            }}
          />
        </label>
      </div>
    </Card>
  );
}
