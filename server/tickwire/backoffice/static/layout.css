.shell {
  display: grid;
  grid-template-columns: 256px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 16px;
  height: 100vh;
  padding: 20px 12px 12px;
  border-right: 1px solid var(--border);
  background: var(--card);

  nav {
    flex: 1;
    overflow-y: auto;
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 40px;
    padding: 0 12px;
    border-radius: var(--control-radius);
    outline-offset: -2px;
    color: var(--text);
    font-weight: 500;
    white-space: nowrap;

    .icon {
      color: var(--accent-text);
    }

    &:hover {
      background: var(--inset);
    }

    &[aria-current] {
      background: var(--accent-container);
      color: var(--accent-text);
      font-weight: 600;
    }
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  line-height: 1.25;

  strong {
    font-size: 18px;
  }
}

.menu-heading {
  padding: 16px 12px 4px;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
  font-weight: 700;
  text-align: center;
}

.member {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 0 0 8px;
  border-top: 1px solid var(--border);
  font-size: 13px;
  overflow-wrap: anywhere;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

main {
  width: 100%;
  max-width: 1320px;
  margin-inline: auto;
  padding: 28px 32px 48px;

  > h2 {
    margin-top: 8px;
  }

  &.centered {
    justify-content: center;
    max-width: 480px;
    min-height: 100vh;

    .brand {
      align-self: center;
      margin-bottom: 8px;
    }
  }
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 4px;
  overflow-wrap: anywhere;

  p {
    margin-top: 4px;
  }
}

.back-link {
  display: inline-flex;
  align-items: center;
  margin-left: -6px;
  padding-block: 4px;
  font-weight: 600;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: 16px;
}

.narrow {
  max-width: 600px;
}

.actions,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}

@media (width < 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 800px) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    gap: 12px;
    height: auto;
    border-right: 0;
    border-bottom: 1px solid var(--border);

    nav {
      display: flex;
      overflow-x: auto;
    }
  }

  .menu-heading {
    display: none;
  }

  main {
    padding: 16px;
  }
}
