import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { createBrowserServices } from './browser/createBrowserServices';
import { DialogHost } from './browser/DialogHost';

const isBrowser = Platform.OS === 'web';
const services = isBrowser ? createBrowserServices() : createDeviceServices();

// On by default on a phone. Without it, a browser lays out and paints every inactive tab.
if (isBrowser) enableScreens();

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
