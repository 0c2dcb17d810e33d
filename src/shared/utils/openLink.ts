import { openURL } from 'expo-linking';
import { showToast } from '../ui/ToastHost';

export function openLink(url: string): void {
  openURL(url).catch(() => showToast("Couldn't open that link"));
}
