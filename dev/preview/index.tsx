import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Workbench } from '../panel/Workbench';
import { PhoneScreen } from './PhoneScreen';
import { startPreviewPhone } from './startPreviewPhone';

const MIN_WORKBENCH_WIDTH = 760;

// A wide window shows the panel beside a phone-sized frame, which loads this same page again.
if (window.self === window.top && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  registerRootComponent(Workbench);
} else {
  const phone = startPreviewPhone();
  window.kelokPhone = phone;
  registerRootComponent(() => <PhoneScreen phone={phone} />);
}
