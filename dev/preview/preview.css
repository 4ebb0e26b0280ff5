@font-face {
  font-family: PretendardStd-Regular;
  src: url('pretendard-std/dist/public/static/PretendardStd-Regular.otf');
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('pretendard-std/dist/public/static/PretendardStd-Medium.otf');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('pretendard-std/dist/public/static/PretendardStd-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* In React Native nothing shrinks by default. */
svg {
  flex-shrink: 0;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  pointer-events: none;
}

.system-bars time {
  position: absolute;
  left: 34px;
  display: flex;
  align-items: center;
  font: 15px PretendardStd-SemiBold;
}

.system-bars hr {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  margin: 0;
  border: 0;
  border-radius: 3px;
  background: #16181d;
}

/* Chromium otherwise treats a drag as a scroll and throttles its touch moves. */
[role='slider'] {
  touch-action: none;
}
