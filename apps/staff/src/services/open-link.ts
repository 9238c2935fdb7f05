import { openBrowserAsync } from 'expo-web-browser';
import { toast } from '@/components/ui/Toast';

/** Opens a web address over the app. A phone with no browser shows the address instead. */
export const openLink = (url: string): void => void openBrowserAsync(url).catch(() => toast(url));
