/** The dev panel. The app runs in a frame, so that it sees a window of a phone's size. */
import { PALETTES } from '@driver-alert/mobile/ui/theme';
import { useEffect, useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import type { Simulation } from '../simulation';
import { Choice } from './controls';
import { Driving, parkAtStart } from './Driving';
import { Handset, LockScreen, Notifications } from './Handset';
import './panel.css';
import { People } from './People';
import { Clock, Mail } from './Town';
import { Voice } from './Voice';
import { pollWorld, worldStore } from './world';

const SCREENS = {
  small: { width: 360, height: 640 },
  medium: { width: 390, height: 800 },
  large: { width: 430, height: 932 },
  landscape: { width: 800, height: 390 },
};

function Panel() {
  const { world, isServerUp, failure } = useStore(worldStore);
  const [simulation, setSimulation] = useState<Simulation>();
  const [screen, setScreen] = useState<keyof typeof SCREENS>('medium');
  const frame = useRef<HTMLIFrameElement>(null);
  const props = simulation && world && { simulation, world };
  const problem = isServerUp ? failure : 'The server has stopped. Start it with npm run dev.';

  useEffect(() => {
    if (!simulation || !world) return;
    simulation.phone.clock.setOffsetMs(world.clockOffsetMs);
    if (!simulation.car.store.getState().position) parkAtStart({ simulation, world });
  }, [simulation, world]);

  const restart = () => frame.current?.contentWindow?.location.reload();
  function openLink(path: string) {
    frame.current?.contentWindow?.history.replaceState(null, '', path);
    restart();
  }

  return (
    <main>
      <div className="phone">
        <iframe
          ref={frame}
          title="The app"
          src="/"
          style={SCREENS[screen]}
          onLoad={({ currentTarget }) => setSimulation(currentTarget.contentWindow?.simulation)}
        />
        {props && <LockScreen {...props} />}
      </div>
      <div className="panel">
        <header>
          <h1>
            Driver Alert <span className="muted">{world?.townName}</span>
          </h1>
          <Choice
            label="Screen"
            options={{ small: 'Small', medium: 'Medium', large: 'Large', landscape: 'Landscape' }}
            value={screen}
            onChange={setScreen}
          />
        </header>
        {problem && <p role="alert">{problem}</p>}
        {props && (
          <div className="columns">
            <div>
              <People {...props} />
              <Driving {...props} />
              <Voice {...props} />
            </div>
            <div>
              <Notifications {...props} />
              <Mail {...props} onOpen={openLink} />
              <Handset {...props} onRestart={restart} />
              <Clock {...props} />
            </div>
          </div>
        )}
      </div>
    </main>
  );
}

for (const [name, day] of Object.entries(PALETTES.day)) {
  const night = PALETTES.night[name as keyof typeof PALETTES.night];
  document.documentElement.style.setProperty(`--${name}`, `light-dark(${day}, ${night})`);
}
pollWorld();
createRoot(document.body.appendChild(document.createElement('div'))).render(<Panel />);
