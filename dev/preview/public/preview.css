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
  user-select: none;
}
#phone * {
  scrollbar-width: none;
}
#panel {
  display: none;
}

@media (min-width: 760px) and (min-height: 500px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    padding: 0 16px;
    background: #e6ebf2;
  }
  #phone,
  #panel {
    height: min(844px, 100% - 32px);
  }
  #phone {
    flex: none;
    width: 390px;
    border: 5px solid #0f172a;
    border-radius: 28px;
  }
  #panel {
    display: flex;
    flex: 0 1 680px;
  }
}
