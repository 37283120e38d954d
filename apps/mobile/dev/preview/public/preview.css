:root {
  color-scheme: light dark;
  font-family: 'Segoe UI', system-ui, sans-serif;
}

body {
  display: flex;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#d1c9bc, #252b27);
}

#root {
  position: relative;
  display: flex;
  flex: 0 1 430px;
  min-width: 0;
  overflow: hidden;
}

#root :is(input, textarea) {
  outline: none;
}

#controls {
  width: 300px;
  margin-top: 32px;
  border: 0;
}

@media (width < 800px) {
  #controls {
    display: none;
  }
}

dialog {
  width: 230px;
  padding: 20px;
  border: 0;
  border-radius: 16px;
  text-align: center;
  font-size: 14px;
}

dialog::backdrop {
  background: #0007;
}

dialog h2 {
  margin: 0;
  font-size: 17px;
}

dialog form {
  display: grid;
  gap: 8px;
}

dialog button {
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  outline: none;
  background: #8883;
  font: inherit;
  font-size: 16px;
}

dialog button:focus-visible {
  font-weight: 600;
}

dialog button.destructive {
  color: light-dark(#a82a26, #ff8d84);
}
