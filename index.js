// The order matters: `expo` installs TextDecoder and fetch, and three loads after the polyfills.
import { registerRootComponent } from 'expo';
import './src/platform/native/polyfills';
import { App } from './App';
import { createNativeServices } from './src/platform/native/createNativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
