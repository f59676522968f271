packages:
  - apps/*
  - packages/*
  - tools
  - e2e
onlyBuiltDependencies:
  - better-sqlite3
ignoredBuiltDependencies:
  - esbuild
  - koffi
  - tesseract.js
  - unrs-resolver
updateNotifier: false
