:host {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.opener {
  gap: 12px;
  min-height: var(--target);
  padding: 0;
  border-top: 1px solid var(--edge);
  background: none;
  color: var(--ink);
  font-size: 1rem;
}

.opener:active {
  opacity: 0.6;
}

.opener[aria-expanded='true'] ion-icon {
  rotate: 180deg;
}

.gist {
  overflow: hidden;
  text-align: end;
  text-overflow: ellipsis;
  white-space: nowrap;
}

label {
  gap: 4px;
}

.picture,
img {
  width: 100%;
  height: 160px;
  object-fit: contain;
}
