.share-sheet {
  box-sizing: border-box;
  width: min(100% - 32px, 380px);
  padding: 20px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  font: 15px/21px SchibstedGrotesk-Regular;
}

.share-sheet::backdrop {
  background: rgb(8 11 18 / 60%);
}

.share-sheet h2 {
  margin: 0;
  font: 21px/26px SchibstedGrotesk-ExtraBold;
}

.share-sheet p {
  padding: 12px;
  border-radius: 12px;
  background: var(--well);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.share-sheet button {
  width: 100%;
  height: 48px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--onAccent);
  font: 15px SchibstedGrotesk-Bold;
  cursor: pointer;
}
