import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { createBrowserServices } from './browser/createBrowserServices';
import { DialogHost } from './browser/DialogHost';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices() : createDeviceServices();

function DevelopmentApp(): ReactNode {
  return (
    <>
      <App services={services} />
      {isBrowser && (
        <ThemeProvider>
          <DialogHost />
        </ThemeProvider>
      )}
    </>
  );
}

registerRootComponent(DevelopmentApp);
