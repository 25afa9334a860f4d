import { getFormatter, type Formatter } from '@/i18n/Formatter';
import { useLanguage } from '@/store/settingsStore';

export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
