import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the component is mounted, Android's Back calls `onBack` and does not navigate. */
export function useAndroidBack(onBack: () => void): void {
  // The newest listener wins, so subscribing again would take Back from a sheet above this one.
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
