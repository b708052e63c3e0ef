.button,
.icon-button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 18px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--inset);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;

  &:hover {
    border-color: var(--accent-text);
  }

  &:active {
    opacity: 0.8;
  }

  &.primary {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);

    &:hover {
      filter: brightness(1.08);
    }
  }

  &.destructive {
    color: var(--negative);

    &:hover {
      border-color: var(--negative);
    }
  }
}

.icon-button {
  width: var(--control-height);
  padding: 0;
}

form[aria-busy] .button {
  opacity: 0.6;
  cursor: progress;
}

input,
select,
textarea {
  min-height: var(--control-height);
  padding: 10px 12px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--inset);
  color: var(--text);
  font: inherit;

  &:focus-visible {
    outline-offset: -1px;
  }

  &::placeholder {
    color: var(--text-secondary);
  }

  &[aria-invalid] {
    border-color: var(--negative);
  }
}

textarea {
  resize: vertical;
}

fieldset,
legend {
  padding: 0;
  border: 0;
}

.field {
  display: grid;
  align-content: start;
  grid-template-columns: minmax(0, 1fr);

  > label,
  > legend {
    margin-bottom: 6px;
    font-size: 13px;
    font-weight: 600;
  }

  small {
    margin-top: 6px;
  }

  .field-error {
    display: flex;
    gap: 6px;
    color: var(--negative);
    font-size: 13px;
  }

  &.checkbox {
    grid-template-columns: auto 1fr;
    align-items: center;
    column-gap: 10px;

    > label {
      margin: 0;
    }

    input {
      order: -1;
      width: 20px;
      min-height: 20px;
      accent-color: var(--accent);
    }

    > div {
      grid-column: 2;
    }
  }
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;

  &:has([type='datetime-local']) {
    grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  }
}

.search {
  position: relative;
  flex: 1 1 240px;

  .icon {
    position: absolute;
    top: 12px;
    left: 12px;
    color: var(--text-secondary);
  }

  input {
    width: 100%;
    padding-left: 40px;
  }
}

.chip {
  position: relative;
  min-height: 32px;
  padding: 0 12px;
  border-radius: 16px;
  font-size: 12.5px;
  font-weight: 500;

  &[aria-current],
  &:has(:checked) {
    border-color: var(--accent);
    background: var(--accent-container);
    color: var(--accent-text);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent-text);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    min-height: 0;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.choices {
  max-height: 136px;
  padding: 2px;
  overflow-y: auto;
}

form:has(#online:checked) .on-site-only,
form:not(:has(#online:checked)) .online-only {
  display: none;
}
