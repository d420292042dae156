import { registerRootComponent } from 'expo';
import { App } from './src/app';
import { logErrors } from './src/services/error-log';
// The system can start the app just for these, with no screen.
import './src/services/live/background-catch-up';
import './src/services/scouting/location-task';
// Saved maps go with the account, even if no map was opened in this run.
import './src/services/maps/tile-shelf-wipe';

logErrors();
registerRootComponent(App);
