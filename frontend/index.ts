import './services/device/randomValues';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
