/** In a new tab: expo-linking would leave the page, and so stop location sharing. */
export async function openLink(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}
