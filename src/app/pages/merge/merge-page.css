ion-item {
  --padding-start: 0;
  --inner-padding-end: 0;
}

.poster {
  width: 64px;
  height: 44px;
  margin: 6px 12px 6px 0;
  overflow: hidden;
  border-left: 3px solid transparent;
  border-radius: var(--corner);
  background: var(--window) padding-box;
}

.playing .poster {
  border-color: var(--signal);
}

img {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.text {
  display: grid;
}

.file-name {
  font-size: 1rem;
  -webkit-line-clamp: 1;
}

ion-reorder {
  display: grid;
  place-items: center;
  width: var(--target);
  height: var(--target);
  margin: 0;
}

.keys {
  --key-width: 6rem;
  padding: 8px 0;
}
