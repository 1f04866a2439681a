import { startApp } from './App';
import { createServices } from './src/createServices';
import { readConfig } from './src/services/config';
import { nativeDevice } from './src/services/device/nativeDevice';

startApp(createServices({ config: readConfig(), device: nativeDevice, fetch }));
