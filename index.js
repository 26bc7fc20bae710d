import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { androidServices } from './src/native/androidServices';

function AndroidApp() {
  return <App services={androidServices} />;
}

AppRegistry.registerComponent(appName, () => AndroidApp);
