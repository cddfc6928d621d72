// On Android, a tap that starts the app is handed over at once, and is lost if nothing listens yet.
import './src/services/push/system-tray';
import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { restoreSession } from './src/services/session';

// Ahead of the first render, so that the token is on its way meanwhile.
void restoreSession();
registerRootComponent(App);
