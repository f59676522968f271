import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { startEarly } from '@/app/Startup';

startEarly();
registerRootComponent(App);
