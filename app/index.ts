import './data/random-uuid';
import './data/zod-settings';
import { registerRootComponent } from 'expo';
import { App } from './app/App';
import './style/sheets';

registerRootComponent(App);
