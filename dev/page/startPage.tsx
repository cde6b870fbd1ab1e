import { Toaster } from 'burnt/web';
import { createRoot } from 'react-dom/client';

import { registerApp } from '../../src/registerApp';
import type { Session } from '../../src/session/createSession';
import { createSimulatedDevice, type SimulatedDevice } from '../stand-ins/simulatedDevice';
import { createSimulatedSystem, type SimulatedSystem } from '../stand-ins/simulatedSystem';
import { createPageServices } from './pageServices';
import { createPageSoundCard, type PageSoundCard } from './pageSoundCard';
import { connectToServer } from './serverConnection';
import { StandInPanel } from './StandInPanel';

export type PreviewHandles = {
  device: SimulatedDevice;
  system: SimulatedSystem;
  soundCard: PageSoundCard;
  session: Session;
};

declare global {
  /** For browser tests, screenshots and the console. */
  var preview: PreviewHandles;
}

export async function startPage(): Promise<void> {
  const panelRoot = createRoot(document.getElementById('stand-ins') as HTMLElement);
  const connection = await connectToServer(() => {
    globalThis.preview?.session.close();
    document.getElementById('root')?.remove();
    panelRoot.render('The engine server stopped, or another tab took over. Reload to reconnect.');
  });
  const soundCard = createPageSoundCard(connection);
  const device = createSimulatedDevice(soundCard, {});
  const system = createSimulatedSystem({});
  document.addEventListener('visibilitychange', () => {
    system.setState({ isForeground: !document.hidden });
  });

  const session = registerApp(createPageServices(connection, device, system));
  globalThis.preview = { device, system, soundCard, session };
  panelRoot.render(
    <>
      <StandInPanel {...globalThis.preview} />
      <Toaster position="top-center" />
    </>,
  );
}
