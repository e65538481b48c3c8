// The preview's composition root: the app with browser stand-ins for the device.
import { App } from '@forcella/mobile/src/App';
import { createStores } from '@forcella/mobile/src/stores/createStores';
import { createRoot } from 'react-dom/client';
import { registerDeviceProtocol } from './map/deviceProtocol';
import { PreviewMapView } from './map/PreviewMapView';
import { createPreviewServices } from './services/createPreviewServices';
import { createSimulator } from './simulator/createSimulator';
import { PreviewDatePicker } from './views/PreviewDatePicker';
import { PreviewWebPage } from './views/PreviewWebPage';

const services = await createPreviewServices(String(import.meta.env.SERVER_URL));
const simulator = createSimulator(services);
const stores = createStores(services);
const views = { MapView: PreviewMapView, WebPage: PreviewWebPage, DatePicker: PreviewDatePicker };
registerDeviceProtocol(services);
window.forcella = { services, simulator, stores };

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('app.html has no element with id "root"');
// An error that the app's error boundary catches must still fail an end-to-end test.
createRoot(rootElement, { onCaughtError: (error) => reportError(error) }).render(
  <App services={services} stores={stores} views={views} />,
);
