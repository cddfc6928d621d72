// On Android, a tap that starts the app is handed over at once, and is lost if nothing listens yet.
import './src/services/push/system-tray';
import { registerRootComponent } from 'expo';
import { App } from './src/app/App';
import { prefetchHome } from './src/features/home/useHome';
import { restoreSession } from './src/services/session';

// Ahead of the first render, so that the token and Home's figures are on their way meanwhile.
void restoreSession().then(prefetchHome);
registerRootComponent(App);
