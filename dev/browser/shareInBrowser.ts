import './shareInBrowser.css';
import { PALETTES } from '@oddtrack/app/src/theme/colors';
import { Appearance } from 'react-native';

const element = <Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent = '') =>
  Object.assign(document.createElement(tag), { textContent });

/** A desktop browser has no share sheet, so this shows the text and copies it. */
export async function shareInBrowser(text: string): Promise<void> {
  const dialog = element('dialog');
  const heading = element('h2', 'Text to share');
  const done = element('button', 'Done');
  const colors = PALETTES[Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'];
  for (const token of ['card', 'well', 'text', 'accent', 'onAccent'] as const) {
    dialog.style.setProperty(`--${token}`, colors[token]);
  }
  dialog.className = 'share-sheet';
  dialog.ariaLabel = 'Share';
  dialog.onclose = () => dialog.remove();
  done.onclick = () => dialog.close();
  dialog.append(heading, element('p', text), done);
  document.body.append(dialog);
  dialog.showModal();

  try {
    await navigator.clipboard.writeText(text);
    heading.textContent = 'Copied to the clipboard';
  } catch {
    // Where the browser refuses, the text is there to be copied by hand.
  }
}
