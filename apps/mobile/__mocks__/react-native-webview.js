// Jest uses this in every test, since the real module needs its native half as soon as it is imported.
module.exports = { WebView: () => null };
