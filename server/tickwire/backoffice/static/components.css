.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--control-radius);
  background: var(--accent-container);
  color: var(--accent-text);
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--card);

  &.highlighted {
    border-color: var(--accent);
  }
}

.card-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  + .facts {
    margin-top: 6px;
  }
}

.figure {
  font-size: 32px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

.tile {
  display: grid;
  align-content: start;
  color: var(--text);
  font-weight: 500;

  .icon-tile {
    margin-bottom: 16px;
  }

  &:hover {
    background: var(--inset);
  }

  &:not(.highlighted) .figure {
    color: var(--text-secondary);
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 24px;
  text-align: center;

  .icon-tile,
  > p:not(:last-child) {
    margin-bottom: 8px;
  }
}

.notice {
  --tone: var(--accent-text);
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid color-mix(in srgb, var(--tone) 35%, transparent);
  border-radius: var(--control-radius);
  background: color-mix(in srgb, var(--tone) 10%, var(--card));
  text-align: start;
  overflow-wrap: anywhere;

  .icon {
    color: var(--tone);
  }

  &.positive {
    --tone: var(--positive);
  }

  &.negative {
    --tone: var(--negative);
  }
}

.pill {
  --tone: var(--text-secondary);
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 10%, var(--card));
  color: var(--tone);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;

  &.positive {
    --tone: var(--positive);
  }

  &.accent {
    --tone: var(--accent-text);
    background: var(--accent-container);
  }

  &.negative {
    --tone: var(--negative);
  }
}

.table-card {
  padding: 0;
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 16px;
  text-align: start;

  &.numeric {
    text-align: end;
    white-space: nowrap;
  }
}

th {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

td {
  max-width: 420px;
  border-top: 1px solid var(--border);
}

/* The link's hit area covers its table row. */
.row-link {
  color: var(--text);
  font-weight: 600;

  &::after {
    position: absolute;
    inset: 0;
    content: '';
  }
}

tr:has(.row-link) {
  position: relative;

  &:hover {
    background: var(--inset);
  }
}

.facts > div {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding-block: 8px;

  & + div {
    border-top: 1px solid var(--border);
  }

  dt {
    flex: none;
    color: var(--text-secondary);
  }

  dd {
    font-weight: 500;
    text-align: end;
    overflow-wrap: anywhere;
  }
}

.file-viewer {
  width: 100%;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--inset);

  &:is(img) {
    min-height: 240px;
    max-height: 72vh;
    object-fit: contain;
  }

  &:is(iframe) {
    height: 72vh;
  }
}

.headline {
  margin-bottom: 4px;
  font-size: 20px;
  line-height: 1.3;
}

.article-body {
  font-size: 15px;
  line-height: 1.6;
}
