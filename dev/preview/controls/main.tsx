import { importGpx } from '@forcella/core/gpx/importGpx';
import { runToCompletion } from '@forcella/core/tasks/slicedTask';
import { createRoot } from 'react-dom/client';
import sampleGpx from '../../sample-region/data/sample-track.gpx?raw';
import { ControlPanel } from './ControlPanel';
import { createWalkController } from './walkController';

const TICK_INTERVAL_MS = 1000;

const frame = document.querySelector('iframe');
const panelElement = document.querySelector('aside');
if (!frame || !panelElement) throw new Error('index.html needs an iframe and an aside element');

const root = createRoot(panelElement);
const sampleTrack = runToCompletion(
  importGpx(new TextEncoder().encode(sampleGpx), 'sample-track.gpx'),
).routes[0].track;

/** `undefined` while the app's page loads. */
const getApp = () => frame.contentWindow?.forcella;
const walkController = createWalkController(getApp, sampleTrack);

function renderPanel(): void {
  const app = getApp();
  if (!app) return;
  root.render(
    <ControlPanel
      app={app}
      walkController={walkController}
      onChange={renderPanel}
      onImportSample={() => app.simulator.openFile('sample-track.gpx', sampleGpx)}
      onRelaunch={() => frame?.contentWindow?.location.reload()}
    />,
  );
}

setInterval(() => {
  void walkController.advanceSimulation();
  renderPanel();
}, TICK_INTERVAL_MS);
