import { getFormatter, type Formatter } from '@/i18n/Formatter';
import { useSettingsStore } from '@/store/settingsStore';

export function useFormatter(): Formatter {
  return getFormatter(useSettingsStore((settings) => settings.language));
}
