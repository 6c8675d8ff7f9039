import { StatusBar, Style } from '@capacitor/status-bar';

/** The toolbar runs under the status bar on every screen, players included, so the bar's text follows the theme. */
export function matchStatusBarToTheme(): void {
  const dark = matchMedia('(prefers-color-scheme: dark)');
  const match = () => void StatusBar.setStyle({ style: dark.matches ? Style.Dark : Style.Light });
  dark.addEventListener('change', match);
  match();
}
