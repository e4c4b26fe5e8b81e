import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { releaseServices } from '../src/services/device/releaseServices';
import type { Services } from '../src/services/services';
import { localBilling } from './app/localBilling';
import { actsAsPhone, phoneInBrowser } from './app/phoneInBrowser';
import { TestLogins } from './app/TestLogins';

const inBrowser = Platform.OS === 'web';
// To a real phone, localhost is the phone itself.
const release = releaseServices(
  inBrowser ? process.env.EXPO_PUBLIC_API_URL : process.env.EXPO_PUBLIC_LAN_API_URL,
);

const services: Services = {
  ...(inBrowser && actsAsPhone() ? phoneInBrowser(release) : release),
  createBilling: localBilling,
  SignInAside: TestLogins,
};

registerRootComponent(() => <App services={services} />);
