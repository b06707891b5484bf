import './shareInBrowser.css';

const element = <Tag extends keyof HTMLElementTagNameMap>(tag: Tag, textContent = '') =>
  Object.assign(document.createElement(tag), { textContent });

/** A desktop browser has no share sheet, so this shows the text and copies it. */
export async function shareInBrowser(text: string): Promise<void> {
  const dialog = element('dialog');
  const heading = element('h2', 'Text to share');
  const done = element('button', 'Done');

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
