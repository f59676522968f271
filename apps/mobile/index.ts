import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { App } from '@/app/App';

// Already on for phones. On web it takes the tabs behind out of layout and out of the focus order.
enableScreens();
registerRootComponent(App);
