import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../ui/ToastHost';

export async function copyText(text: string): Promise<void> {
  const isCopied = await setStringAsync(text);
  showToast(isCopied ? 'Copied' : "Couldn't copy that");
}
