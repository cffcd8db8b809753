.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 480px;
  margin: auto auto 0;
  padding: 24px 16px 34px;
  border: 0;
  border-radius: 26px 26px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  color: light-dark(#11181c, #f5f5f7);
  font-family: Inter_400Regular, system-ui, sans-serif;
  text-align: center;
  outline: none;
}
.share-sheet::backdrop {
  background: #00000080;
}
.share-sheet img {
  height: 30vh;
  border-radius: 6px;
  box-shadow: 0 4px 18px #00000033;
}
.share-sheet h2 {
  margin: 16px 0 4px;
  font:
    17px/22px Inter_600SemiBold,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.share-sheet p {
  margin: 0 0 16px;
  color: light-dark(#5c6168, #a4a6ad);
  font-size: 14px;
}
.share-sheet a,
.share-sheet button {
  display: block;
  width: 100%;
  margin-top: 8px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#ffffff, #2c2c2e);
  color: inherit;
  font:
    16px/50px Inter_600SemiBold,
    system-ui,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}
.share-sheet a {
  background: #1565e0;
  color: #ffffff;
}
