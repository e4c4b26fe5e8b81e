import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { releaseServices } from '../src/services/device/releaseServices';
import type { Services } from '../src/services/services';
import { localBilling } from './app/localBilling';
import { actsAsPhone, phoneInBrowser } from './app/phoneInBrowser';
import { TestLogins } from './app/TestLogins';

const release = releaseServices(process.env.EXPO_PUBLIC_API_URL);

const services: Services = {
  ...(Platform.OS === 'web' && actsAsPhone() ? phoneInBrowser(release) : release),
  createBilling: localBilling,
  SignInAside: TestLogins,
};

registerRootComponent(() => <App services={services} />);
