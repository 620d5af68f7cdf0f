@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('/fonts/Inter-ExtraBold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#phone {
  display: flex;
  height: 100%;
  overflow: clip;
}
#panel {
  display: none;
}

@media (min-width: 960px) and (min-height: 500px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #e6ebf2;
  }
  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border: 5px solid #0f172a;
    border-radius: 28px;
  }
  #panel {
    display: block;
    width: 320px;
    height: min(844px, 100% - 32px);
    overflow-y: auto;
    color: #0f172a;
    font: 13px/1.4 Inter-Regular;
  }
}

#panel h2 {
  margin: 16px 0 4px;
  color: #55647a;
  font: 11px Inter-ExtraBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}
#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 30px;
}
#panel button,
#panel select,
#panel input[type='text'] {
  padding: 5px 10px;
  border: 1px solid #7c8ba1;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
#panel button {
  margin: 2px 4px 2px 0;
}
#panel ol {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
#panel li {
  padding: 4px 0;
  border-top: 1px solid #cbd5e1;
}
