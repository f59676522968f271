export const enterFullScreen = document.fullscreenEnabled
  ? () => document.documentElement.requestFullscreen({ navigationUI: 'hide' })
  : null;
