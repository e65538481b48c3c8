// The phone's composition root. The stores live outside React, so guidance and recording go on
// while no component is mounted.
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { NativeDatePicker } from './src/components/NativeDatePicker';
import { NativeWebPage } from './src/map/3d/NativeWebPage';
import { NativeMapView } from './src/map/native/NativeMapView';
import { createPhoneServices } from './src/services/createPhoneServices';
import { logUncaughtErrors } from './src/services/error-log/logUncaughtErrors';
import { createStores } from './src/stores/createStores';

const services = createPhoneServices();
logUncaughtErrors(services.errorLog);
const stores = createStores(services);
const views = { MapView: NativeMapView, DatePicker: NativeDatePicker, WebPage: NativeWebPage };

function Root() {
  return createElement(App, { services, stores, views });
}

AppRegistry.registerComponent(appName, () => Root);
