import './services/device/randomValues';
import './config/fonts';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
