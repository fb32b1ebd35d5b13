body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  background: #dfe4ea;
  color: #121212;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#phone,
aside {
  box-sizing: border-box;
  width: 390px;
  height: min(844px, 100dvh - 24px);
  border: 0;
  border-radius: 24px;
  background: white;
}

aside {
  overflow-y: auto;
  padding: 20px;
}

h1 {
  margin: 0;
  font-size: 20px;
}

h2 {
  margin: 18px 0 8px;
  font-size: 14px;
}

p,
small {
  display: block;
  margin: 0;
  color: #566978;
  overflow-wrap: anywhere;
}

label {
  display: block;
  margin-bottom: 8px;
}

.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

button {
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: #e9f4fa;
  font: inherit;
  text-align: left;
  cursor: pointer;
}

button:hover {
  background: #bbdef0;
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

ul:empty::after {
  content: "Nothing yet";
  color: #566978;
}

li {
  padding: 6px 0;
  border-top: 1px solid #e5e7eb;
}

/* A window of phone size shows only the app. */
@media (max-width: 820px) {
  aside {
    display: none;
  }

  #phone {
    width: min(100vw, 480px);
    height: 100dvh;
    border-radius: 0;
  }
}
