import './src/services/validation';
// On Android, a tap that starts the app is handed over at once, and is lost if nothing listens yet.
import './src/services/push/system-tray';
import { registerRootComponent } from 'expo';
import { App } from './src/app/App';

registerRootComponent(App);
